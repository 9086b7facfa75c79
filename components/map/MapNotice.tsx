import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner, OfflineBanner } from '@/components/ui/Banner';
import { colors, radius, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

interface MapNoticeProps {
  isLoading: boolean;
  hasFailed: boolean;
  /** Shown when there is nothing else to report. */
  hint?: string;
  onRetry: () => void;
}

/** The state of the map's data. */
export function MapNotice({ isLoading, hasFailed, hint, onRetry }: MapNoticeProps) {
  const isOnline = useIsOnline();
  const renderBanner = () => {
    if (!isOnline)
      return <OfflineBanner message="Offline. Showing your spots and the map you last loaded." />;
    if (hasFailed)
      return (
        <Banner
          color="danger"
          message="Part of the map didn't load."
          action={{ label: 'Retry', onPress: onRetry }}
        />
      );
    return hint ? <Banner color="info" icon="gesture-tap-hold" message={hint} /> : null;
  };
  return (
    <>
      <View style={styles.banner}>{renderBanner()}</View>
      {isOnline && isLoading && (
        <View style={styles.spinner}>
          <ActivityIndicator aria-label="Loading the map" color={colors.primary} />
        </View>
      )}
    </>
  );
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
