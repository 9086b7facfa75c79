import { useEffect } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { getTint, radius, spacing } from '@/constants/theme';

import { Column, Row } from './Layout';
import { ListGroup } from './ListGroup';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

/** A pulsing placeholder. Reanimated skips the pulse when the system reduces motion. */
export function Skeleton({ width = '100%', height = 14 }: SkeletonProps) {
  const opacity = useSharedValue(0.55);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.skeleton, { width, height }, pulse]} />;
}

/** Placeholder for the text inside a card. */
export function SkeletonLines() {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      <Skeleton width="88%" />
      <Skeleton width="66%" />
      <Skeleton width="42%" />
    </Column>
  );
}

/** Placeholder for a group of list rows. */
export function SkeletonRows({ count = 4 }: { count?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListGroup>
        {Array.from({ length: count }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <Skeleton width={44} height={44} />
            <Column gap="sm" isFlexible>
              <Skeleton width="70%" />
              <Skeleton width="45%" height={11} />
            </Column>
          </Row>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { borderRadius: radius.tile, backgroundColor: getTint('textSecondary') },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
