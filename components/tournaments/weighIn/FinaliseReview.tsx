import { useRouter } from 'expo-router';

import { BoatNumber } from '@/components/tournaments/BoatNumber';
import { WeightFigure } from '@/components/tournaments/ranking/WeightFigure';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { formatCount, joinDetails } from '@/domain/numbers';
import { describePlace } from '@/domain/tournament/labels';
import { tallyEntrant, type Tally } from '@/domain/tournament/unofficialOrder';
import { formatWeight } from '@/domain/weight';
import { useEntrants, useUnsentScoringWrites } from '@/hooks/tournaments/useEntrants';
import { useScoring } from '@/hooks/tournaments/useScoring';
import { useFinaliseTournament } from '@/hooks/tournaments/useTournamentMutations';
import { useLiveScoreboard, useRefreshTournament } from '@/hooks/tournaments/useTournaments';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/api/ApiError';
import type { BigFish, Tournament } from '@/services/api/schema';

const REVIEWED_PLACE_COUNT = 5;

/** What the host checks before the results lock for good. */
export function FinaliseReview({ tournament }: { tournament: Tournament }) {
  const { id, name, status } = tournament;
  const router = useRouter();
  const isOnline = useIsOnline();
  const { query } = useLiveScoreboard(tournament);
  const entrants = useEntrants(id, query.data?.version).data;
  const unsentCount = useUnsentScoringWrites(id).length;
  const scoring = useScoring(id);
  const finalise = useFinaliseTournament(id);

  const tallies = (entrants ?? []).map((entrant) => tallyEntrant(entrant, tournament));
  const waitingEntrants = tallies.filter((tally) => tally.status === 'pending').map(({ entrant }) => entrant);
  const error = finalise.error ?? scoring.error;
  const canFinalise = status === 'live' && isOnline && unsentCount === 0 && entrants !== undefined;

  const submit = () =>
    finalise.mutate(undefined, {
      onSuccess: () => {
        showToast('Results are final');
        router.dismissTo(`/tournaments/${id}`);
      },
    });

  return (
    <Screen
      header={<StackHeader title="Review results" subtitle={name} />}
      onRefresh={useRefreshTournament(id)}
      footer={
        <>
          {error && <Banner color="danger" message={getErrorMessage(error)} />}
          <Text variant="secondary" align="center">
            {isOnline
              ? 'Weights, places and points can’t change afterwards.'
              : 'Finalising needs a connection.'}
          </Text>
          <Button
            label="Finalise"
            icon="flag-checkered"
            isDisabled={!canFinalise}
            isLoading={finalise.isPending}
            onPress={submit}
          />
        </>
      }
    >
      {unsentCount > 0 && (
        <Banner
          icon="cloud-upload-outline"
          message={`${formatCount(unsentCount, 'change')} on this phone must reach the server first.`}
          action={{ label: 'View', onPress: () => router.push('/sync') }}
        />
      )}
      {waitingEntrants.length > 0 && (
        <>
          <SectionHeader title={`${formatCount(waitingEntrants.length, 'team')} not weighed`} />
          <ListGroup>
            {waitingEntrants.map((entrant) => (
              <ListRow
                key={entrant.id}
                title={entrant.teamName}
                subtitle="Will get 0 points"
                leading={<BoatNumber value={entrant.boatNumber} />}
                action={
                  <Button
                    label="No fish"
                    aria-label={`No fish for ${entrant.teamName}`}
                    variant="tinted"
                    size="small"
                    onPress={() => void scoring.updateSlip(entrant, { status: 'weighed' })}
                  />
                }
              />
            ))}
          </ListGroup>
        </>
      )}
      {tallies.length > 0 && waitingEntrants.length === 0 && (
        <Banner color="primary" icon="check-circle-outline" message="Every team has weighed in." />
      )}
      <QueryView query={query} subject="results">
        {({ results, bigFish }) => {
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
                    subtitle={joinDetails(
                      describePlace(result),
                      result.isGuest ? 'Guest' : formatCount(result.points, 'point'),
                    )}
                    trailing={<WeightFigure weightLb={result.totalLb} variant="heading" />}
                  />
                ))}
              </ListGroup>
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}

/** Catches a forgotten big fish mark while it can still be fixed. */
function BigFishNotice({ bigFish, tallies }: { bigFish: BigFish | null; tallies: readonly Tally[] }) {
  if (!bigFish)
    return <Banner icon="star-outline" message="No big fish is marked, so nobody gets the bonus." />;

  const heavierTally = tallies.find(
    ({ entrant, totalLb, heaviestFishLb }) =>
      !entrant.isGuest && totalLb > 0 && heaviestFishLb > bigFish.weightLb,
  );
  const summary = `Big fish: ${bigFish.teamName}, ${formatWeight(bigFish.weightLb)}.`;
  return heavierTally ? (
    <Banner
      icon="star-outline"
      message={`${summary} ${heavierTally.entrant.teamName} has a heavier fish that isn’t marked (${formatWeight(heavierTally.heaviestFishLb)}).`}
    />
  ) : (
    <Banner icon="star" color="primary" message={summary} />
  );
}
