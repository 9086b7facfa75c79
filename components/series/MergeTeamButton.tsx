import { useState } from 'react';

import { MIN_SEARCHABLE_COUNT, TeamChoices } from '@/components/tournaments/TeamChoices';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { InlineConfirmation } from '@/components/ui/InlineConfirmation';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { formatCount } from '@/domain/numbers';
import type { useMergeRosterTeam } from '@/hooks/tournaments/useRoster';
import type { RosterTeam } from '@/services/api/schema';

interface MergeTeamButtonProps {
  team: RosterTeam;
  otherTeams: readonly RosterTeam[];
  merge: ReturnType<typeof useMergeRosterTeam>;
}

/** Folds a duplicate, such as a misspelled walk-up, into the team that it really is. */
export function MergeTeamButton({ team, otherTeams, merge }: MergeTeamButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [targetTeam, setTargetTeam] = useState<RosterTeam>();

  function chooseTeam(choice: RosterTeam | undefined) {
    merge.reset();
    setTargetTeam(choice);
  }

  return (
    <>
      <Button
        label="Merge into another team"
        icon="call-merge"
        variant="secondary"
        onPress={() => {
          chooseTeam(undefined);
          setIsOpen(true);
        }}
      />
      <Sheet
        isOpen={isOpen && !merge.isSuccess}
        onClose={() => setIsOpen(false)}
        isTall={!targetTeam && otherTeams.length >= MIN_SEARCHABLE_COUNT}
        title={`Merge ${team.name}`}
        subtitle={targetTeam ? undefined : 'Which team is it the same as?'}
      >
        {targetTeam ? (
          <InlineConfirmation
            message={`Its results move to ${targetTeam.name}, and ${team.name} leaves the roster. This can’t be undone.`}
            confirmLabel="Merge teams"
            isLoading={merge.isPending}
            error={merge.error}
            onConfirm={() =>
              merge.mutate(targetTeam.id, { onSuccess: () => showToast(`Merged into ${targetTeam.name}`) })
            }
            onCancel={() => chooseTeam(undefined)}
          />
        ) : (
          <TeamChoices
            teams={otherTeams}
            renderTeam={(other) => (
              <ListRow
                key={other.id}
                isFlush
                title={other.name}
                subtitle={formatCount(other.entryCount, 'event')}
                leading={<Avatar name={other.name} />}
                onPress={() => chooseTeam(other)}
              />
            )}
          />
        )}
      </Sheet>
    </>
  );
}
