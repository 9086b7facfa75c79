import type { TextStyle } from 'react-native';

export const colors = {
  background: '#06121E',
  surface: '#0D1C2E',
  surfaceRaised: '#15283F',
  /** Inactive chart bars, switch tracks and sheet handles. */
  track: '#28466B',
  border: '#FFFFFF12',
  borderStrong: '#FFFFFF1F',
  textPrimary: '#F0F6FC',
  textSecondary: '#A3B9CC',
  textMuted: '#829CB3',
  primary: '#19D3AE',
  onPrimary: '#04201A',
  info: '#5AAEFF',
  warning: '#F6B53D',
  danger: '#FF8077',
  /** Podium colours; first place uses `warning`. */
  silver: '#C3D0DC',
  bronze: '#E59B63',
  shadow: '#000000',
} as const;

export type ColorName = keyof typeof colors;

export const primaryGradient = ['#2BE8C1', '#0FB896'] as const;

/** Returns a theme colour at `opacity` (0 to 1). The default is the tinted fill behind icons and badges. */
export function getTint(color: ColorName, opacity = 0.13): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return colors[color].slice(0, 7) + alpha.padStart(2, '0');
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sheet: 28, card: 20, control: 16, tile: 13, bar: 6, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 52 } as const;

/** The largest system text size that content follows. */
export const MAX_FONT_SCALE = 2;

/** The text size limit of headers, buttons and banners, which must leave room for the content that scrolls. */
export const MAX_PINNED_FONT_SCALE = 1.4;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export type FontWeight = keyof typeof fonts;

// The large variants keep Inter's own line height, which a nested unit then cannot disturb.
export const typography = {
  display: { fontFamily: fonts.extrabold, fontSize: 76, letterSpacing: -3 },
  hero: { fontFamily: fonts.extrabold, fontSize: 36, letterSpacing: -1.2 },
  title: { fontFamily: fonts.bold, fontSize: 28, letterSpacing: -0.7 },
  figure: { fontFamily: fonts.bold, fontSize: 22, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 18, letterSpacing: -0.3 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19, letterSpacing: -0.1 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
