import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner, OfflineBanner } from '@/components/ui/Banner';
import { colors, radius, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

interface MapNoticeProps {
  isLoading: boolean;
  hasFailed: boolean;
  onRetry: () => void;
}

/** The state of the map's data; nothing once it has loaded. */
export function MapNotice({ isLoading, hasFailed, onRetry }: MapNoticeProps) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <View style={styles.banner}>
        <OfflineBanner message="Offline. Showing your spots and the map you last loaded." />
      </View>
    );
  }
  if (isLoading) {
    return (
      <View style={styles.spinner}>
        <ActivityIndicator aria-label="Loading the map" color={colors.primary} />
      </View>
    );
  }
  return hasFailed ? (
    <View style={styles.banner}>
      <Banner
        color="danger"
        message="Part of the map didn't load."
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, borderRadius: radius.tile, backgroundColor: colors.background },
  spinner: {
    alignSelf: 'flex-start',
    marginLeft: spacing.lg,
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
});
