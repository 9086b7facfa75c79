import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  colors,
  fonts,
  MAX_FONT_SCALE,
  typography,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/constants/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, for columns and changing values. */
  isTabular?: boolean;
}

const defaultColors: Partial<Record<TextVariant, ColorName>> = {
  secondary: 'textSecondary',
  caption: 'textMuted',
  overline: 'textSecondary',
};

// Large variants follow the system text size only in part, as the platform's own titles do.
const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.1,
  hero: 1.2,
  title: 1.3,
  figure: 1.4,
};

export function Text({ variant = 'body', color, weight, align, isTabular, style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant] ?? MAX_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColors[variant] ?? 'textPrimary'] },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
