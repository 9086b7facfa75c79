import { StyleSheet } from 'react-native';

import { colors, getTint, radius, sizes, spacing, type ColorName } from '@/constants/theme';
import { playHaptic } from '@/services/haptics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** When defined, the chip is a checkbox; otherwise it is a button. */
  isSelected?: boolean;
  /** The look while selected. */
  variant?: 'solid' | 'tinted';
  color?: ColorName;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  variant = 'solid',
  color = 'primary',
  isDisabled,
  ...props
}: ChipProps) {
  const selected =
    variant === 'solid'
      ? { fill: colors[color], text: 'onPrimary' as const }
      : { fill: getTint(color), text: color };
  const textColor = isSelected ? selected.text : 'textPrimary';
  return (
    <Touchable
      {...props}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[styles.chip, isSelected && { backgroundColor: selected.fill }]}
    >
      {icon && <Icon name={icon} size={17} color={textColor} />}
      <Text variant="label" color={textColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  label: { flexShrink: 1 },
});
