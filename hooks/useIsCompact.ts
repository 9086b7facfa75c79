import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 370;

/** True on a narrow phone, and on any phone whose text is enlarged enough to be as tight. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
