import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import {
  colors,
  getTint,
  MAX_PINNED_FONT_SCALE,
  primaryGradient,
  radius,
  sizes,
  spacing,
  type ColorName,
} from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'danger' | 'dashed' | 'text' | 'dangerText';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  isFlexible?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const labelColors: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  tinted: 'primary',
  danger: 'danger',
  dashed: 'primary',
  text: 'primary',
  dangerText: 'danger',
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading,
  isDisabled,
  isFlexible,
  style,
  ...props
}: ButtonProps) {
  const color = labelColors[variant];
  const isSmall = size === 'small';
  const isCompact = useIsCompact();
  const hasSmallLabel = isSmall || (isCompact && isFlexible);
  const isLargeText = useIsLargeText();
  const hasRoomForIcon = !(isLargeText && isFlexible);
  return (
    <Touchable
      {...props}
      aria-busy={isLoading}
      disabled={isDisabled === true || isLoading}
      style={[styles.button, isSmall && styles.small, styles[variant], isFlexible && styles.flexible, style]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={primaryGradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Row justify="center">
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          icon && hasRoomForIcon && <Icon name={icon} color={color} />
        )}
        <Text
          variant={hasSmallLabel ? 'label' : 'body'}
          weight={variant === 'text' || variant === 'dangerText' ? 'semibold' : 'bold'}
          color={color}
          align="center"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  small: { minHeight: sizes.touchTarget },
  flexible: { flex: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surfaceRaised },
  tinted: { backgroundColor: getTint('primary') },
  danger: { backgroundColor: getTint('danger') },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: getTint('primary', 0.5) },
  text: { paddingHorizontal: spacing.xs },
  dangerText: { paddingHorizontal: spacing.xs },
});
