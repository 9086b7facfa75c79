import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { BoatNumber } from '@/components/tournaments/BoatNumber';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { Column } from '@/components/ui/Layout';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ListScreen } from '@/components/ui/ListScreen';
import { QueryFallback, QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { MAX_PINNED_FONT_SCALE, spacing } from '@/constants/theme';
import { formatCount } from '@/domain/numbers';
import { useIsSyncDelayed } from '@/hooks/sync/useQueuedWrites';
import { useTallies, useUnsentScoringWrites } from '@/hooks/tournaments/useEntrants';
import { useExitRoute } from '@/hooks/tournaments/useExitRoute';
import { useScoring } from '@/hooks/tournaments/useScoring';
import { useFinaliseTournament } from '@/hooks/tournaments/useTournamentMutations';
import { useLiveScoreboard, useRefreshTournament } from '@/hooks/tournaments/useTournaments';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/api/ApiError';
import type { Tournament } from '@/services/api/schema';

import { TopPlaces } from './TopPlaces';

/** What the host checks before the results lock for good. */
export function FinaliseReview({ tournament }: { tournament: Tournament }) {
  const { id, name, status } = tournament;
  const router = useRouter();
  const isOnline = useIsOnline();
  const scoreboardQuery = useLiveScoreboard(tournament).query;
  const { query: entrantsQuery, tallies } = useTallies(tournament, scoreboardQuery.data?.version);
  const unsentCount = useUnsentScoringWrites(id).length;
  const isScoreboardBehind = useIsSyncDelayed() && unsentCount > 0;
  const scoring = useScoring(id);
  const finalise = useFinaliseTournament(id);
  // Also covers a lost response, and Finalise on the host's other phone.
  useExitRoute(status === 'live' ? undefined : `/tournaments/${id}`);

  const waitingEntrants = tallies.filter((tally) => tally.status === 'pending').map(({ entrant }) => entrant);
  const error = finalise.error ?? scoring.error;

  return (
    <ListScreen
      gap="none"
      header={<StackHeader title="Review results" subtitle={name} />}
      onRefresh={useRefreshTournament(id)}
      footer={
        <>
          {error && <Banner color="danger" message={getErrorMessage(error)} />}
          <Text variant="secondary" align="center" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {isOnline ? 'Nothing can change afterwards.' : 'Finalising needs a connection.'}
          </Text>
          <Button
            label="Finalise"
            icon="flag-checkered"
            isDisabled={!isOnline || unsentCount > 0 || !entrantsQuery.data}
            isLoading={finalise.isPending}
            onPress={() => finalise.mutate(undefined, { onSuccess: () => showToast('Results are final') })}
          />
        </>
      }
      listHeader={
        <>
          {unsentCount > 0 && (
            <Banner
              icon="cloud-upload-outline"
              message={`${formatCount(unsentCount, 'change')} on this phone must reach the server first.`}
              action={{ label: 'View', onPress: () => router.push('/sync') }}
            />
          )}
          {waitingEntrants.length > 0 && (
            <SectionHeader title={`${formatCount(waitingEntrants.length, 'team')} not weighed`} />
          )}
          {tallies.length > 0 && waitingEntrants.length === 0 && (
            <Banner color="primary" icon="check-circle-outline" message="Every team has weighed in." />
          )}
        </>
      }
      data={waitingEntrants}
      keyExtractor={(entrant) => entrant.id}
      renderItem={({ item: entrant, index }) => (
        <ListGroupItem index={index} count={waitingEntrants.length}>
          <ListRow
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
        </ListGroupItem>
      )}
      ListFooterComponent={
        <Column style={waitingEntrants.length > 0 && styles.afterList}>
          {!entrantsQuery.data && <QueryFallback query={entrantsQuery} />}
          {entrantsQuery.data && !isScoreboardBehind && (
            <QueryView query={scoreboardQuery} subject="results">
              {(scoreboard) => (
                <TopPlaces tournament={tournament} scoreboard={scoreboard} tallies={tallies} />
              )}
            </QueryView>
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ afterList: { paddingTop: spacing.md } });
