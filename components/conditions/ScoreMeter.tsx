import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { getTint, type ColorName } from '@/constants/theme';

const SEGMENT_COUNT = 20;
const SEGMENT_DELAY_MS = 18;

/** Repeats the score visually, so it is hidden from screen readers. */
export function ScoreMeter({ score, color }: { score: number; color: ColorName }) {
  const filledCount = Math.round((score / 100) * SEGMENT_COUNT);
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
        <View key={index} style={styles.segment}>
          {index < filledCount && (
            <Animated.View
              entering={FadeIn.delay(index * SEGMENT_DELAY_MS)}
              style={[
                styles.fill,
                { backgroundColor: getTint(color, 0.4 + (0.6 * (index + 1)) / filledCount) },
              ]}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 3 },
  segment: {
    flex: 1,
    height: 10,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: getTint('textPrimary', 0.08),
  },
  fill: { flex: 1 },
});
