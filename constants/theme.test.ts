import { colors, type ColorName } from './theme';

const MIN_CONTRAST_RATIO = 4.5;

// The WCAG definition of relative luminance.
function getLuminance(color: ColorName): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, channelIndex) => {
    const value = parseInt(colors[color].slice(1 + 2 * channelIndex, 3 + 2 * channelIndex), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

test.each<ColorName>([
  'textPrimary',
  'textSecondary',
  'textMuted',
  'primary',
  'info',
  'warning',
  'danger',
  'silver',
  'bronze',
])('%s is readable on the lightest surface', (color) => {
  expect((getLuminance(color) + 0.05) / (getLuminance('surfaceRaised') + 0.05)).toBeGreaterThan(
    MIN_CONTRAST_RATIO,
  );
});
