import { StyleSheet, View } from 'react-native';

import { AxisLabels } from '@/components/charts/AxisLabels';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, getTint, radius, spacing, type ColorName } from '@/constants/theme';
import { containsTime, type Interval } from '@/domain/astronomy';
import type { TimelineSegment } from '@/domain/bestWindows';
import { formatTimeRange } from '@/domain/time';

import { getHourTicks } from './hourTicks';

const sources: Record<TimelineSegment['source'], { label: string; color: ColorName; spokenLabel: string }> = {
  solunar: { label: 'Solunar', color: 'info', spokenLabel: 'solunar' },
  goldenHour: { label: 'Golden hour', color: 'warning', spokenLabel: 'golden hour' },
  both: { label: 'Both', color: 'primary', spokenLabel: 'solunar and golden hour' },
};

const HEIGHT_PER_POINT = 24;

interface TimelineProps {
  day: Interval;
  segments: TimelineSegment[];
  daylight: Interval[];
  timeZone: string;
  now: number;
}

/** One day from midnight to midnight. A segment's height is its score. */
export function Timeline({ day, segments, daylight, timeZone, now }: TimelineProps) {
  const getPosition = (time: number) => (time - day.start) / (day.end - day.start);
  const getBounds = ({ start, end }: Interval) =>
    ({
      left: `${getPosition(start) * 100}%`,
      width: `${(getPosition(end) - getPosition(start)) * 100}%`,
    }) as const;
  const isToday = containsTime(day, now);
  const summary = segments
    .map(
      ({ start, end, source }) => `${formatTimeRange(start, end, timeZone)} ${sources[source].spokenLabel}`,
    )
    .join('; ');

  return (
    <View accessible role="img" aria-label={`Fishing windows: ${summary}`}>
      <View style={styles.nowLabel}>
        <AxisLabels labels={isToday ? [{ position: getPosition(now), text: 'Now' }] : []} isEmphasized />
      </View>
      <View style={styles.track}>
        {daylight.map((interval) => (
          <View key={interval.start} style={[styles.daylight, getBounds(interval)]} />
        ))}
        {segments.map((segment) => (
          <View
            key={segment.start}
            style={[
              styles.segment,
              getBounds(segment),
              {
                height: segment.score * HEIGHT_PER_POINT,
                backgroundColor: colors[sources[segment.source].color],
              },
            ]}
          />
        ))}
        {isToday && <View style={[styles.nowLine, { left: `${getPosition(now) * 100}%` }]} />}
      </View>
      <AxisLabels
        labels={getHourTicks(day, timeZone).map(({ x, text }) => ({ position: getPosition(x), text }))}
      />
      <Row gap="md" isWrapping style={styles.legend}>
        {Object.values(sources).map(({ label, color }) => (
          <Row key={label} gap="xs">
            <Icon name="circle" size={11} color={color} />
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  nowLabel: { marginTop: -spacing.md, marginBottom: 2 },
  track: {
    height: 2 * HEIGHT_PER_POINT + 6,
    borderRadius: radius.bar,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  daylight: { position: 'absolute', top: 0, bottom: 0, backgroundColor: getTint('info', 0.18) },
  segment: { position: 'absolute', bottom: 0, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  nowLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.textPrimary,
  },
  legend: { marginTop: spacing.sm },
});
