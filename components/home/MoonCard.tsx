import { MoonDisc } from '@/components/conditions/MoonDisc';
import { HeroCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { getNearbyPhase, MOON_MARGIN_MS } from '@/domain/activityScore';
import { getMoon, getNextNewOrFullMoon } from '@/domain/astronomy';
import { formatDate, getDeviceTimeZone } from '@/domain/time';

function describeOutlook(now: number): string {
  const timeZone = getDeviceTimeZone();
  const { phase, time } = getNextNewOrFullMoon(now - MOON_MARGIN_MS);
  return getNearbyPhase(now)
    ? `The ${phase} moon lifts every score until ${formatDate(time + MOON_MARGIN_MS, timeZone)}.`
    : `Scores lift from ${formatDate(time - MOON_MARGIN_MS, timeZone)}, around the ${phase} moon.`;
}

/** Needs neither a position nor a connection, so Home is never empty. */
export function MoonCard({ now }: { now: number }) {
  const moon = getMoon(now);
  return (
    <HeroCard color="info" title="Moon today" accessory={`${moon.illumination}% lit`}>
      <Row gap="lg">
        <MoonDisc moon={moon} size={64} />
        <Column gap="xs" isFlexible>
          <Text variant="figure">{moon.phaseName}</Text>
          <Text variant="secondary">{describeOutlook(now)}</Text>
        </Column>
      </Row>
    </HeroCard>
  );
}
