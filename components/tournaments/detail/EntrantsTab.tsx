import { useState } from 'react';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { BoatNumber } from '@/components/tournaments/BoatNumber';
import { EntrantSheet } from '@/components/tournaments/weighIn/EntrantSheet';
import { TrailingIcon } from '@/components/tournaments/TrailingIcon';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { List } from '@/components/ui/ListScreen';
import { QueryFallback, QueryNotice } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatCount, joinDetails } from '@/domain/numbers';
import type { LocalEntrant } from '@/domain/tournament/entrantChanges';
import { hasStarted } from '@/domain/tournament/schedule';
import { useEntrants, useEntrantSyncStatus } from '@/hooks/tournaments/useEntrants';
import { useIsHost } from '@/hooks/tournaments/useTournaments';
import { useLastValue } from '@/hooks/useLastValue';
import type { Tournament } from '@/services/api/schema';

import { RosterPickerSheet } from './RosterPickerSheet';

const SYNC_LABELS = { synced: null, pending: 'Not sent yet', refused: 'A change was refused' };

interface EntrantsTabProps {
  tournament: Tournament;
  scoreboardVersion: number | undefined;
  onShowCatch: (entrantId: string) => void;
}

export function EntrantsTab({ tournament, scoreboardVersion, onShowCatch }: EntrantsTabProps) {
  const { id, status, seriesId, myEntrantId } = tournament;
  const query = useEntrants(id, scoreboardVersion);
  const getSyncStatus = useEntrantSyncStatus(id);
  const [editedEntrant, setEditedEntrant] = useState<LocalEntrant | 'new' | null>(null);
  const shownEntrant = useLastValue(editedEntrant);
  const [isRosterOpen, setIsRosterOpen] = useState(false);

  const entrants = query.data ?? [];
  const canEdit = useIsHost(tournament) && status !== 'final' && query.data !== undefined;

  function getPressHandler(entrant: LocalEntrant) {
    if (canEdit) return () => setEditedEntrant(entrant);
    return hasStarted(tournament) ? () => onShowCatch(entrant.id) : undefined;
  }

  return (
    <>
      <List
        gap="none"
        data={entrants}
        keyExtractor={(entrant) => entrant.id}
        onRefresh={query.refetch}
        listHeader={
          <>
            <QueryNotice query={query} subject="entrants" />
            {canEdit && <SyncBanner />}
            {canEdit && (
              <Row align="stretch">
                <Button
                  isFlexible
                  label="Add team"
                  variant="tinted"
                  size="small"
                  onPress={() => setEditedEntrant('new')}
                />
                {seriesId !== null && (
                  <Button
                    isFlexible
                    label="Add from roster"
                    variant="tinted"
                    size="small"
                    onPress={() => setIsRosterOpen(true)}
                  />
                )}
              </Row>
            )}
            {entrants.length > 0 && <SectionHeader title={formatCount(entrants.length, 'team')} />}
          </>
        }
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon="account-group-outline"
              title="No teams yet"
              message={
                canEdit
                  ? 'Add teams yourself, or let anglers join from the app.'
                  : 'Teams appear here as they enter.'
              }
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={entrants.length}>
            <ListRow
              title={item.teamName}
              subtitle={joinDetails(item.isGuest && 'Guest', SYNC_LABELS[getSyncStatus(item.id)])}
              isHighlighted={item.id === myEntrantId}
              leading={<BoatNumber value={item.boatNumber} />}
              trailing={
                <Row>
                  {item.id === myEntrantId && <Badge label="You" color="primary" />}
                  {canEdit && <TrailingIcon name="pencil-outline" />}
                </Row>
              }
              onPress={getPressHandler(item)}
            />
          </ListGroupItem>
        )}
      />
      {canEdit && (
        <EntrantSheet
          tournament={tournament}
          entrants={entrants}
          entrant={shownEntrant === 'new' ? null : shownEntrant}
          isOpen={editedEntrant !== null}
          onClose={() => setEditedEntrant(null)}
        />
      )}
      {canEdit && seriesId !== null && (
        <RosterPickerSheet
          tournamentId={id}
          seriesId={seriesId}
          entrants={entrants}
          isOpen={isRosterOpen}
          onClose={() => setIsRosterOpen(false)}
        />
      )}
    </>
  );
}
