import { Fragment } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider, Row } from '@/components/ui/Layout';
import { StatStrip, type Stat } from '@/components/ui/StatStrip';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/domain/numbers';
import { formatDate, formatTime } from '@/domain/time';
import type { TripConditions } from '@/services/api/schema';
import { MEASUREMENTS, type MeasurementName } from '@/services/tripLogger/measurements';

import { ActivityBadge } from './ActivityBadge';

const measurementRows: MeasurementName[][] = [
  ['waterTempF', 'levelFt', 'flowCfs'],
  ['airTempF', 'windMph', 'pressureHpa'],
];

function createStat(conditions: TripConditions, name: MeasurementName): Stat {
  const { label, unit } = MEASUREMENTS[name];
  const value = conditions[name];
  if (name === 'pressureHpa') {
    const trend = conditions.pressureTrend;
    return { label: trend ? `${unit}, ${trend}` : unit, value: value && Math.round(value) };
  }
  return { label, unit, value: value?.toLocaleString('en-US', { maximumFractionDigits: 2 }) ?? null };
}

export function TripConditionsCard({
  conditions,
  timeZone,
}: {
  conditions: TripConditions;
  timeZone: string;
}) {
  const { activityScore, sky, moonPhase, illumination, tides, observedAt } = conditions;
  const statRows = measurementRows.filter((names) => names.some((name) => conditions[name] !== null));

  return (
    <Card title="Conditions" accessory={activityScore !== null && <ActivityBadge score={activityScore} />}>
      {statRows.map((names) => (
        <Fragment key={names[0]}>
          <StatStrip variant="plain" stats={names.map((name) => createStat(conditions, name))} />
          <Divider />
        </Fragment>
      ))}
      <Row gap="xs" isWrapping>
        {sky !== null && <Badge icon="weather-partly-cloudy" label={sky} />}
        {moonPhase !== null && (
          <Badge icon="moon-waning-crescent" label={`${moonPhase}, ${formatNumber(illumination)}%`} />
        )}
        {tides.map(({ time, type, heightFt }) => (
          <Badge
            key={time}
            icon={type === 'H' ? 'arrow-up' : 'arrow-down'}
            color="info"
            label={`${type === 'H' ? 'High' : 'Low'} ${formatTime(time, timeZone)}, ${formatNumber(heightFt, 1)} ft`}
          />
        ))}
      </Row>
      {observedAt !== null && (
        <Text variant="caption">
          Readings from {formatDate(observedAt, timeZone)}, {formatTime(observedAt, timeZone)}
        </Text>
      )}
    </Card>
  );
}
