import { DarkTheme } from 'expo-router';

import { colors } from '@/constants/theme';

/** Gives the navigator our background, which shows between screens during a transition. */
export const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.primary,
    background: colors.background,
    card: colors.background,
  },
};
