import { StyleSheet } from 'react-native';

import { getTint, radius, spacing, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

/** A fact or status that cannot be pressed; `Chip` is the pressable counterpart. */
export function Badge({ label, color = 'textSecondary', icon }: BadgeProps) {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: getTint(color) }]}>
      {icon && <Icon name={icon} size={icon === 'circle' ? 10 : 14} color={color} />}
      <Text variant="caption" weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
  },
  label: { flexShrink: 1 },
});
