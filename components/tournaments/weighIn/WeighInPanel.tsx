import { useRouter } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { List } from '@/components/ui/ListScreen';
import { QueryFallback } from '@/components/ui/QueryView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SearchField } from '@/components/ui/SearchField';
import { joinDetails } from '@/domain/numbers';
import { describeWeighInProgress } from '@/domain/tournament/labels';
import { findSearchedTeam, matchesTeamSearch } from '@/domain/tournament/teamSearch';
import { sortUnofficially } from '@/domain/tournament/unofficialOrder';
import { useSession } from '@/hooks/account/useSession';
import { useEntrantSyncStatus, useTallies } from '@/hooks/tournaments/useEntrants';
import { useLiveScoreboard } from '@/hooks/tournaments/useTournaments';
import { useActionAfterSheet } from '@/hooks/useActionAfterSheet';
import { useLastValue } from '@/hooks/useLastValue';
import type { Tournament } from '@/services/api/schema';
import { setScaleUnit, useWeighInStore } from '@/store/weighIn';

import { EntrantSheet } from './EntrantSheet';
import { TeamRow } from './TeamRow';
import { LockBanner } from './WeighNotices';
import { WeighSheet } from './WeighSheet';

/** The host's scoring panel. It needs only saved data, so all of it works without signal. */
export function WeighInPanel({ tournament }: { tournament: Tournament }) {
  const { id, name, status, clubRules } = tournament;
  const router = useRouter();
  const scoreboardVersion = useLiveScoreboard(tournament).query.data?.version;
  const { query, tallies } = useTallies(tournament, scoreboardVersion);
  const getSyncStatus = useEntrantSyncStatus(id);
  const { weightUnit } = useSession();
  const unit = useWeighInStore(({ scaleUnit }) => scaleUnit ?? weightUnit);
  const [searchText, setSearchText] = useState('');
  const [isByWeight, setIsByWeight] = useState(false);
  const [openEntrantId, setOpenEntrantId] = useState<string | null>(null);
  const shownEntrantId = useLastValue(openEntrantId);
  const [walkUpName, setWalkUpName] = useState<string | null>(null);
  const afterWalkUp = useActionAfterSheet(() => setWalkUpName(null));

  const entrants = query.data;
  const selectedTally = tallies.find(({ entrant }) => entrant.id === shownEntrantId);
  const matches = tallies.filter(({ entrant }) => matchesTeamSearch(entrant, searchText));
  const rows = isByWeight
    ? sortUnofficially(matches, clubRules.tieBreaks)
    : matches.sort((first, second) => first.entrant.boatNumber - second.entrant.boatNumber);
  const weighedCount = tallies.filter((tally) => tally.status !== 'pending').length;
  const canAddTeam = status !== 'final' && entrants !== undefined;

  function openTeam(entrantId: string) {
    Keyboard.dismiss();
    setSearchText('');
    setOpenEntrantId(entrantId);
  }

  function openSearchMatch() {
    const match = findSearchedTeam(entrants ?? [], searchText);
    if (match) openTeam(match.id);
  }

  // A search that found nobody becomes the walk-up's name, unless it was a boat number.
  const addWalkUp = () => setWalkUpName(rows.length === 0 && /\D/.test(searchText) ? searchText : '');

  return (
    <ScreenFrame
      header={
        <>
          <StackHeader
            title="Weigh-in"
            subtitle={joinDetails(describeWeighInProgress(weighedCount, tallies.length), name)}
            actions={
              canAddTeam && (
                <IconButton icon="account-plus-outline" label="Add a walk-up team" onPress={addWalkUp} />
              )
            }
          />
          <SearchField
            placeholder="Team or boat number"
            value={searchText}
            onChangeText={setSearchText}
            onSubmitEditing={openSearchMatch}
          />
        </>
      }
      footer={
        status === 'live' && (
          <Button
            label="Review and finalise"
            icon="flag-checkered"
            variant={weighedCount > 0 && weighedCount === tallies.length ? 'primary' : 'secondary'}
            onPress={() => router.push(`/tournaments/${id}/finalise`)}
          />
        )
      }
    >
      <List
        gap="none"
        hasFooter={status === 'live'}
        data={rows}
        keyExtractor={({ entrant }) => entrant.id}
        onRefresh={query.refetch}
        listHeader={
          <>
            {status === 'live' && entrants && <OfflineBanner message="Offline. You can keep weighing." />}
            <LockBanner status={status} />
            <SyncBanner />
            <Row isWrapping>
              <Chip
                label="Unofficial order"
                icon="sort-descending"
                variant="tinted"
                isSelected={isByWeight}
                onPress={() => setIsByWeight(!isByWeight)}
              />
              <Chip
                label="lb-oz"
                icon="scale"
                variant="tinted"
                isSelected={unit === 'poundsOunces'}
                onPress={() => setScaleUnit(unit === 'poundsOunces' ? 'decimalPounds' : 'poundsOunces')}
              />
            </Row>
          </>
        }
        ListEmptyComponent={
          entrants ? (
            <EmptyState
              icon="account-search-outline"
              title={searchText ? 'No team matches' : 'No teams yet'}
              message={searchText ? 'Check the spelling or the boat number.' : 'Entered teams appear here.'}
              action={canAddTeam ? { label: 'Add a walk-up', onPress: addWalkUp } : undefined}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={rows.length}>
            <TeamRow
              tally={item}
              unit={unit}
              syncStatus={getSyncStatus(item.entrant.id)}
              onPress={() => openTeam(item.entrant.id)}
            />
          </ListGroupItem>
        )}
      />
      {selectedTally && (
        <WeighSheet
          tournament={tournament}
          tally={selectedTally}
          tallies={tallies}
          unit={unit}
          isOpen={openEntrantId !== null}
          onOpen={setOpenEntrantId}
          onClose={() => setOpenEntrantId(null)}
        />
      )}
      <EntrantSheet
        tournament={tournament}
        entrants={entrants ?? []}
        initialTeamName={walkUpName ?? ''}
        isOpen={walkUpName !== null}
        onSaved={(entrantId) => afterWalkUp.closeAndRun(() => openTeam(entrantId))}
        onClose={() => setWalkUpName(null)}
        onHidden={afterWalkUp.onHidden}
      />
    </ScreenFrame>
  );
}
