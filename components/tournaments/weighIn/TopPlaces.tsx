import { WeightFigure } from '@/components/account/WeightFigure';
import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { describePlaceAndPoints } from '@/domain/tournament/labels';
import type { Tally } from '@/domain/tournament/unofficialOrder';
import { formatWeight } from '@/domain/weight';
import { useSession } from '@/hooks/account/useSession';
import type { BigFish, Scoreboard, Tournament } from '@/services/api/schema';

const REVIEWED_PLACE_COUNT = 5;

interface TopPlacesProps {
  tournament: Tournament;
  scoreboard: Scoreboard;
  tallies: readonly Tally[];
}

/** The big fish and the leaders, as Finalise would lock them. */
export function TopPlaces({ tournament, scoreboard: { results, bigFish }, tallies }: TopPlacesProps) {
  const leaders = results.filter(({ totalLb }) => totalLb > 0).slice(0, REVIEWED_PLACE_COUNT);
  if (leaders.length === 0) return <Banner message="No fish have been weighed." />;

  return (
    <>
      {tournament.bigFishBonus > 0 && <BigFishNotice bigFish={bigFish} tallies={tallies} />}
      <SectionHeader title="Top places" />
      <ListGroup>
        {leaders.map((result) => (
          <ListRow
            key={result.entrantId}
            title={result.teamName}
            subtitle={describePlaceAndPoints(result)}
            trailing={<WeightFigure weightLb={result.totalLb} variant="heading" />}
          />
        ))}
      </ListGroup>
    </>
  );
}

/** Catches a forgotten big fish mark while it can still be fixed. */
function BigFishNotice({ bigFish, tallies }: { bigFish: BigFish | null; tallies: readonly Tally[] }) {
  const { weightUnit } = useSession();
  if (!bigFish)
    return <Banner icon="star-outline" message="No big fish is marked, so nobody gets the bonus." />;

  const [heaviest] = tallies
    .filter(({ entrant, totalLb }) => !entrant.isGuest && totalLb > 0)
    .sort((first, second) => second.heaviestFishLb - first.heaviestFishLb);
  const summary = `Big fish: ${bigFish.teamName}, ${formatWeight(bigFish.weightLb, weightUnit)}.`;
  if (!heaviest || heaviest.heaviestFishLb <= bigFish.weightLb) {
    return <Banner icon="star" color="primary" message={summary} />;
  }
  const heaviestWeight = formatWeight(heaviest.heaviestFishLb, weightUnit);
  return (
    <Banner
      icon="star-outline"
      message={`${summary} ${heaviest.entrant.teamName} has a heavier fish that isn’t marked (${heaviestWeight}).`}
    />
  );
}
