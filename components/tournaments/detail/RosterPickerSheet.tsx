import { useState } from 'react';

import { MIN_SEARCHABLE_COUNT, TeamChoices } from '@/components/tournaments/TeamChoices';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { formatCount } from '@/domain/numbers';
import type { LocalEntrant } from '@/domain/tournament/entrantChanges';
import { normalizeTeamName } from '@/domain/tournament/teamSearch';
import { useRoster } from '@/hooks/tournaments/useRoster';
import { useEnterRosterTeams } from '@/hooks/tournaments/useTournamentMutations';
import { getErrorMessage } from '@/services/api/ApiError';

interface RosterPickerSheetProps {
  tournamentId: string;
  seriesId: string;
  entrants: readonly LocalEntrant[];
  isOpen: boolean;
  onClose: () => void;
}

/** Enters the whole roster in one step, minus the teams that the host switches off. */
export function RosterPickerSheet({
  tournamentId,
  seriesId,
  entrants,
  isOpen,
  onClose,
}: RosterPickerSheetProps) {
  const roster = useRoster(seriesId);
  const enterTeams = useEnterRosterTeams(tournamentId);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);

  const enteredNames = new Set(entrants.map(({ teamName }) => normalizeTeamName(teamName)));
  const teams = (roster.data ?? []).filter(({ name }) => !enteredNames.has(normalizeTeamName(name)));
  const teamIds = teams.map(({ id }) => id);
  const selectedIds = teamIds.filter((id) => !excludedIds.includes(id));
  const selectionText = formatCount(selectedIds.length, 'team');

  const submit = () =>
    enterTeams.mutate(selectedIds, {
      onSuccess: () => {
        showToast(`Added ${selectionText}`);
        onClose();
      },
    });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onHidden={() => setExcludedIds([])}
      isTall={teams.length >= MIN_SEARCHABLE_COUNT}
      title="Add from roster"
      footer={
        teams.length > 0 && (
          <>
            {enterTeams.error && <Banner color="danger" message={getErrorMessage(enterTeams.error)} />}
            <Button
              label={`Add ${selectionText}`}
              isDisabled={selectedIds.length === 0}
              isLoading={enterTeams.isPending}
              onPress={submit}
            />
          </>
        )
      }
    >
      <QueryView query={roster} variant="block" subject="the roster">
        {(rosterTeams) =>
          teams.length === 0 ? (
            <Text color="textSecondary">
              {rosterTeams.length === 0
                ? 'The roster is empty. Add teams on the series’ Roster tab.'
                : 'Every roster team is already entered.'}
            </Text>
          ) : (
            <>
              <SectionHeader
                title="Who is fishing?"
                action={
                  selectedIds.length === teams.length
                    ? { label: 'Select none', onPress: () => setExcludedIds(teamIds) }
                    : { label: 'Select all', onPress: () => setExcludedIds([]) }
                }
              />
              <TeamChoices
                teams={teams}
                renderTeam={({ id, name, isGuest }) => (
                  <SwitchRow
                    key={id}
                    label={name}
                    description={isGuest ? 'Guest' : undefined}
                    value={!excludedIds.includes(id)}
                    onChange={(isSelected) =>
                      setExcludedIds((ids) =>
                        isSelected ? ids.filter((other) => other !== id) : [...ids, id],
                      )
                    }
                  />
                )}
              />
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
