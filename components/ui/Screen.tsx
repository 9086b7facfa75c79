import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { ScreenFrame, useBottomInset, useRefreshControl, type ScreenFrameProps } from './ScreenFrame';

interface ScreenProps extends ScreenFrameProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
}

/** A scrolling screen whose children are spaced and inset by the screen margin. */
export function Screen({ children, onRefresh, scrollRef, ...frameProps }: ScreenProps) {
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = useBottomInset();
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.xl + (frameProps.footer ? 0 : bottomInset) },
        ]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
