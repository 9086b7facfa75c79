import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { UpgradeScreen } from '@/components/billing/UpgradeScreen';
import { Banner } from '@/components/ui/Banner';
import { colors, spacing } from '@/constants/theme';
import { useRefreshUser } from '@/hooks/account/useCurrentUser';
import { useSession } from '@/hooks/account/useSession';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface ProGateProps {
  /** A whole screen, header included. */
  children: ReactNode;
  /** For a screen that has no read-only form, so that a lapsed user gets Upgrade too. */
  requiresActive?: boolean;
}

/** Shows a Pro screen, the same screen under a renew banner, or Upgrade. */
export function ProGate({ children, requiresActive = false }: ProGateProps) {
  const { proStatus } = useSession();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const refreshUser = useRefreshUser();
  useFocusEffect(useCallback(() => void refreshUser(), [refreshUser]));

  const isLapsed = proStatus === 'lapsed';
  if (proStatus === 'none' || (isLapsed && requiresActive)) return <UpgradeScreen />;

  return (
    <View style={styles.screen}>
      {isLapsed && (
        <View style={[styles.banner, { paddingTop: insets.top + spacing.sm }]}>
          <Banner
            icon="lock-outline"
            message={
              isLargeText
                ? 'Your Pro has ended.'
                : 'Your Pro has ended. Your logbook is safe, and read-only until you renew.'
            }
            action={{ label: 'Renew', onPress: () => router.push('/upgrade') }}
          />
        </View>
      )}
      {/* The banner has already cleared the status bar. */}
      <SafeAreaInsetsContext value={isLapsed ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { paddingHorizontal: spacing.lg },
});
