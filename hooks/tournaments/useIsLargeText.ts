import { useWindowDimensions } from 'react-native';

const MIN_COLUMNS_WIDTH = 280;

/** Whether text is too large for a team's name to share a line with its figures. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_COLUMNS_WIDTH;
}
