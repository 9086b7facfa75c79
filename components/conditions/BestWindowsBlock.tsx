import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getDaylightIntervals, getLocalDay } from '@/domain/astronomy';
import { getTimeline, pickBestSegment } from '@/domain/bestWindows';
import { formatTimeRange } from '@/domain/time';

import type { BlockProps } from './BlockView';
import { DayPicker } from './DayPicker';
import { Timeline } from './Timeline';

interface BestWindowsBlockProps extends BlockProps {
  dayOffset: number;
  onDayOffsetChange: (dayOffset: number) => void;
}

export function BestWindowsBlock({
  water,
  timeZone,
  now,
  dayOffset,
  onDayOffsetChange,
}: BestWindowsBlockProps) {
  const day = getLocalDay(water, now, dayOffset);
  const segments = getTimeline(water, day);
  const best = pickBestSegment(water, segments, now);
  return (
    <Card
      title="Best windows"
      accessory={
        best ? (
          <Text variant="label" color="primary">
            {formatTimeRange(best.start, best.end, timeZone)}
          </Text>
        ) : (
          'None left today'
        )
      }
    >
      <Timeline
        day={day}
        segments={segments}
        daylight={getDaylightIntervals(water, day)}
        timeZone={timeZone}
        now={now}
      />
      <DayPicker value={dayOffset} onChange={onDayOffsetChange} timeZone={timeZone} now={now} />
    </Card>
  );
}
