import { AreaChart } from '@/components/charts/AreaChart';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { containsTime, getLocalDay } from '@/domain/astronomy';
import { formatNumber, joinDetails } from '@/domain/numbers';
import { getTideHeight, sampleTideCurve } from '@/domain/tides';
import { formatDate, toMilliseconds } from '@/domain/time';
import { useConditionsBlock } from '@/hooks/conditions/useConditionsBlock';

import { BlockView, type BlockProps } from './BlockView';
import { DayPicker } from './DayPicker';
import { getHourTicks } from './hourTicks';
import { StationCredit } from './StationCredit';
import { TideTable, tideTypes } from './TideTable';

const UPCOMING_EVENT_COUNT = 4;

interface TidesBlockProps extends BlockProps {
  dayOffset: number;
  onDayOffsetChange: (dayOffset: number) => void;
}

export function TidesBlock({ water, timeZone, now, dayOffset, onDayOffsetChange }: TidesBlockProps) {
  const query = useConditionsBlock('tides', { waterId: water.id });
  // Most rivers have no tides, so theirs appear only once the server has answered.
  if (query.data?.station === null || (water.type === 'river' && query.isPending && !query.isFetched))
    return null;

  const day = getLocalDay(water, now, dayOffset);
  const events = query.data?.events ?? [];
  const upcomingEvents = events.filter(({ time }) => toMilliseconds(time) > now);
  const listedEvents =
    dayOffset === 0
      ? upcomingEvents.slice(0, UPCOMING_EVENT_COUNT)
      : events.filter(({ time }) => containsTime(day, toMilliseconds(time)));
  const points = sampleTideCurve(events, day).map(({ time, heightFt }) => ({ x: time, y: heightFt }));
  const currentHeightFt = dayOffset === 0 ? getTideHeight(events, now) : null;
  const nextTide = upcomingEvents[0] && tideTypes[upcomingEvents[0].type];
  const date = formatDate(day.start, timeZone);

  return (
    <Card
      title="Tides"
      accessory={
        nextTide && currentHeightFt !== null ? (
          <Badge
            color="info"
            icon={nextTide.icon}
            label={joinDetails(nextTide.approachName, `${formatNumber(currentHeightFt, 1)} ft`)}
          />
        ) : (
          date
        )
      }
    >
      <BlockView query={query}>
        {({ station }) => (
          <>
            {points.length > 0 ? (
              <AreaChart
                summary={`Tide curve for ${date}. Its highs and lows are listed next.`}
                color="info"
                height={72}
                points={points}
                domain={[day.start, day.end]}
                marker={currentHeightFt === null ? undefined : { x: now, y: currentHeightFt }}
                ticks={getHourTicks(day, timeZone)}
              />
            ) : (
              <Text color="textSecondary">No tide predictions are saved for this day.</Text>
            )}
            <TideTable events={listedEvents} day={day} timeZone={timeZone} />
            <DayPicker value={dayOffset} onChange={onDayOffsetChange} timeZone={timeZone} now={now} />
            {station && <StationCredit source="NOAA" station={station} />}
          </>
        )}
      </BlockView>
    </Card>
  );
}
