import { StyleSheet } from 'react-native';

import { getTint, MAX_PINNED_FONT_SCALE, radius, sizes, spacing, type ColorName } from '@/constants/theme';
import { formatAge, type Instant } from '@/domain/time';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  color?: ColorName;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, color = 'warning', icon = 'alert-circle-outline', action }: BannerProps) {
  return (
    <Row
      role={color === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: getTint(color) }]}
    >
      <Icon name={icon} color={color} />
      <Text
        variant="secondary"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" weight="bold" align="right" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

interface OfflineBannerProps {
  /** What is on screen, such as "conditions". */
  subject?: string;
  /** When it was fetched; a query's `dataUpdatedAt`, where 0 means never. */
  updatedAt?: Instant;
  /** Replaces the whole text. */
  message?: string;
}

/** Renders nothing while online. */
export function OfflineBanner({ subject = 'saved data', updatedAt, message }: OfflineBannerProps) {
  const isOnline = useIsOnline();
  const now = useNow();
  if (isOnline) return null;
  const defaultMessage = updatedAt
    ? `Offline. Showing ${subject} from ${formatAge(updatedAt, now)}.`
    : "You're offline.";
  return <Banner icon="cloud-off-outline" message={message ?? defaultMessage} />;
}

const styles = StyleSheet.create({
  banner: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md + 2, borderRadius: radius.tile },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '50%',
    justifyContent: 'center',
  },
});
