import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 740;

/** Whether the weigh sheet must shrink to keep its keypad on screen, as on a small phone or with large text. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
