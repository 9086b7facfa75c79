import { StyleSheet, Text as NativeText } from 'react-native';

import { colors, fonts, typography, type ColorName } from '@/constants/theme';
import { MISSING_VALUE } from '@/domain/numbers';

import { Column } from './Layout';
import { Text } from './Text';

interface FigureProps {
  /** A formatted value; `null` shows a dash without the unit. */
  value: string | number | null;
  unit?: string;
  /** Shown under the value. */
  caption?: string;
  variant?: 'display' | 'hero' | 'title' | 'figure' | 'heading';
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const THIN_SPACE = '\u2009';

/** A large number with a small unit. */
export function Figure({ value, unit, caption, variant = 'figure', color, align }: FigureProps) {
  const hasValue = value !== null && value !== MISSING_VALUE;
  return (
    <Column gap="none">
      <Text variant={variant} color={hasValue ? color : 'textMuted'} align={align} isTabular>
        {value ?? MISSING_VALUE}
        {hasValue && unit !== undefined && <NativeText style={styles.unit}>{THIN_SPACE + unit}</NativeText>}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" align={align}>
          {caption}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // No line height: on Android that of a nested text applies to the whole line, and clips the number.
  unit: {
    fontFamily: fonts.regular,
    fontSize: typography.secondary.fontSize,
    letterSpacing: 0,
    color: colors.textSecondary,
  },
});
