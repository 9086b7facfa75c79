import { useWindowDimensions } from 'react-native';

const MIN_COLUMNS_WIDTH = 280;

/** True when text is so enlarged for this phone that parts which sit side by side must stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_COLUMNS_WIDTH;
}
