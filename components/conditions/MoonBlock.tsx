import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { containsTime, getLocalDay, getMoon, getSkyEvents, type MoonEventKind } from '@/domain/astronomy';
import { MISSING_VALUE } from '@/domain/numbers';
import { getSolunarWindows } from '@/domain/solunar';
import { formatDate, formatTime, formatTimeRange, getLocalHour } from '@/domain/time';

import type { BlockProps } from './BlockView';
import { MoonDisc } from './MoonDisc';

export const solunarKindNames = { major: 'Major', minor: 'Minor' };

const eventNames: Record<MoonEventKind, string> = {
  upperTransit: 'Moon overhead',
  lowerTransit: 'Moon underfoot',
  moonrise: 'Moonrise',
  moonset: 'Moonset',
};

const sunEvents = [
  { kind: 'sunrise', label: 'Sunrise', icon: 'weather-sunset-up' },
  { kind: 'sunset', label: 'Sunset', icon: 'weather-sunset-down' },
] as const;

export function MoonBlock({ water, timeZone, now, dayOffset }: BlockProps & { dayOffset: number }) {
  const day = getLocalDay(water, now, dayOffset);
  const moon = getMoon(dayOffset === 0 ? now : getLocalHour(day.start, timeZone, 12));
  const events = getSkyEvents(water, day);

  return (
    <Card title="Moon and solunar" accessory={formatDate(day.start, timeZone)}>
      <Row gap="md">
        <MoonDisc moon={moon} size={56} />
        <Column gap="none" isFlexible>
          <Text variant="heading">{moon.phaseName}</Text>
          <Text variant="secondary">{moon.illumination}% lit</Text>
        </Column>
      </Row>
      <Column role="list" gap="sm">
        {getSolunarWindows(water, day.start).map((window) => (
          <Row key={window.event} role="listitem" accessible justify="space-between" isWrapping>
            <Column gap="none">
              <Row>
                <Text variant="label" color={window.kind === 'major' ? 'info' : 'textPrimary'}>
                  {solunarKindNames[window.kind]}
                </Text>
                {containsTime(window, now) && <Badge label="Now" color="primary" />}
                {window.peak >= day.end && <Badge label={formatDate(window.peak, timeZone, 'weekday')} />}
              </Row>
              <Text variant="caption">{eventNames[window.event]}</Text>
            </Column>
            <Text variant="label" isTabular>
              {formatTimeRange(window.start, window.end, timeZone)}
            </Text>
          </Row>
        ))}
      </Column>
      <Divider />
      <Row justify="space-between" isWrapping>
        {sunEvents.map(({ kind, label, icon }) => {
          const event = events.find((candidate) => candidate.kind === kind);
          return (
            <Row key={kind} gap="xs">
              <Icon name={icon} size={18} color="warning" />
              <Text variant="secondary">
                {label} {event ? formatTime(event.time, timeZone) : MISSING_VALUE}
              </Text>
            </Row>
          );
        })}
      </Row>
    </Card>
  );
}
