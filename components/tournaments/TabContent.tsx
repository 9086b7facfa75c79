import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useBottomInset, useRefreshControl } from '@/components/ui/ScreenFrame';
import { spacing } from '@/constants/theme';

/** The scrolling body of a tab that is not a list, inside a `ScreenFrame`. */
export function TabContent({
  children,
  onRefresh,
}: {
  children: ReactNode;
  onRefresh: () => Promise<unknown>;
}) {
  const paddingBottom = spacing.xl + useBottomInset();
  return (
    <ScrollView
      indicatorStyle="white"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={{ gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom }}
    >
      {children}
    </ScrollView>
  );
}
