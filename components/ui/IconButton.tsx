import { StyleSheet } from 'react-native';

import { colors, radius, sizes, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'filled', color, isDisabled }: IconButtonProps) {
  const isFilled = variant === 'filled';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon name={icon} size={22} color={color ?? (isFilled ? 'textPrimary' : 'textSecondary')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  filled: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surfaceRaised },
});
