import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Contours } from '@/components/ui/Contours';
import { StackHeader } from '@/components/ui/Header';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { ProStatus } from '@/domain/proStatus';
import { useSession } from '@/hooks/account/useSession';
import { useGoBack } from '@/hooks/useGoBack';

import { PlanCard } from './PlanCard';
import { ProFeatureList } from './ProFeatureList';
import { PurchaseActions } from './PurchaseActions';
import { UpgradeLinks } from './UpgradeLinks';

const introductions: Record<ProStatus, { headline: string; message: string }> = {
  none: {
    headline: 'Find out what really works.',
    message: 'Conditions and tournaments stay free. Pro turns your trips into patterns.',
  },
  lapsed: {
    headline: 'Pick up where you left off.',
    message: 'Your trips and spots are all still here. Renew to add to them.',
  },
  active: {
    headline: "You're all set.\nGo fishing.",
    message: 'Pro is active on every phone you sign in on. Manage it from your profile.',
  },
};

/** Fills a tab or a stack screen. Only the second has a close button. */
export function UpgradeScreen() {
  const { proStatus, isPro } = useSession();
  const goBack = useGoBack();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const { headline, message } = introductions[proStatus];

  return (
    <Screen
      backdrop={<Contours />}
      header={!isInTab && <StackHeader variant="close" />}
      footer={isPro ? <Button label="Done" onPress={goBack} /> : <PurchaseActions />}
    >
      <Column gap="sm" style={[styles.introduction, isInTab && styles.withoutHeader]}>
        <Text role="heading" variant="overline" color="primary">
          Weighpoint Pro
        </Text>
        <Text role="heading" variant="hero" style={styles.headline}>
          {headline}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Column>
      <ProFeatureList />
      {!isPro && <PlanCard />}
      {!isPro && <UpgradeLinks />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: spacing.xs },
  withoutHeader: { paddingTop: spacing.lg },
  // Breaks each headline into two even lines.
  headline: { maxWidth: 280 },
});
