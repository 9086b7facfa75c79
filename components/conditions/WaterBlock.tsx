import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { StatStrip } from '@/components/ui/StatStrip';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/domain/numbers';
import { formatAge, HOUR_MS, toMilliseconds } from '@/domain/time';
import { useConditionsBlock } from '@/hooks/conditions/useConditionsBlock';
import type { WaterConditions } from '@/services/api/schema';

import { BlockView, type BlockProps } from './BlockView';
import { LevelChart } from './LevelChart';
import { StationCredit } from './StationCredit';

const STALE_AGE_MS = 2 * HOUR_MS;

const isStale = (time: string, now: number) => now - toMilliseconds(time) > STALE_AGE_MS;

function ReadingAge({ readingAt, now }: { readingAt: string; now: number }) {
  if (isStale(readingAt, now))
    return <Badge icon="clock-outline" color="warning" label={`Stale · read ${formatAge(readingAt, now)}`} />;
  return <Text variant="caption">Read {formatAge(readingAt, now)}</Text>;
}

/** Sensors report separately, so one value can be stale while the gauge's newest row is fresh. */
function StaleValueNotes({ conditions, now }: { conditions: WaterConditions; now: number }) {
  const values = [
    { name: 'Level', value: conditions.levelFt, time: conditions.levelAt },
    { name: 'Flow', value: conditions.flowCfs, time: conditions.flowAt },
    { name: 'Water temp', value: conditions.waterTempF, time: conditions.waterTempAt },
  ];
  return values.map(
    ({ name, value, time }) =>
      value !== null &&
      time !== null &&
      time !== conditions.readingAt &&
      isStale(time, now) && (
        <Text key={name} variant="caption" color="warning">
          {name} was last read {formatAge(time, now)}
        </Text>
      ),
  );
}

function GaugeReadings({ conditions }: { conditions: WaterConditions }) {
  const { levelFt, levelKind, levelTrend, flowCfs, waterTempF } = conditions;
  const levelName = levelKind === 'elevation' ? 'Elevation' : 'Level';
  // A small creek runs at a fraction of a cubic foot per second.
  const flowDecimalCount = flowCfs !== null && Math.abs(flowCfs) < 10 ? 2 : 0;
  return (
    <StatStrip
      variant="plain"
      stats={[
        {
          value: formatNumber(levelFt, 2),
          unit: 'ft',
          label: levelTrend ? `${levelName}, ${levelTrend}` : levelName,
        },
        { value: formatNumber(flowCfs, flowDecimalCount), unit: 'cfs', label: 'Flow' },
        { value: formatNumber(waterTempF), unit: '°F', label: 'Water temp' },
      ]}
    />
  );
}

function WaterReadings({
  conditions,
  timeZone,
  now,
}: Omit<BlockProps, 'water'> & { conditions: WaterConditions }) {
  const { gauge, waterTempF, waterTempStation, levelHistory } = conditions;
  return (
    <>
      {gauge ? (
        <GaugeReadings conditions={conditions} />
      ) : (
        <ListRow
          isFlush
          leading={<IconTile icon="waves-arrow-up" color="textSecondary" />}
          title="No gauge nearby"
          subtitle="None active within 15 miles"
          trailing={
            waterTempF !== null && (
              <Figure value={formatNumber(waterTempF)} unit="°F" caption="Water temp" align="right" />
            )
          }
        />
      )}
      <StaleValueNotes conditions={conditions} now={now} />
      <LevelChart samples={levelHistory} timeZone={timeZone} />
      {gauge && <StationCredit source="USGS" station={gauge} />}
      {waterTempStation && <StationCredit source="Temp: NOAA" station={waterTempStation} />}
    </>
  );
}

export function WaterBlock({ water, timeZone, now }: BlockProps) {
  const query = useConditionsBlock('water', { waterId: water.id });
  const readingAt = query.data?.readingAt;
  return (
    <Card title="Water" accessory={readingAt && <ReadingAge readingAt={readingAt} now={now} />}>
      <BlockView query={query}>
        {(conditions) => <WaterReadings conditions={conditions} timeZone={timeZone} now={now} />}
      </BlockView>
    </Card>
  );
}
