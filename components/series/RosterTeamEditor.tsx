import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { DiscardChangesSheet } from '@/components/forms/DiscardChangesSheet';
import { DeleteButton } from '@/components/tournaments/form/DeleteButton';
import { SaveFooter } from '@/components/tournaments/form/SaveFooter';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { StackHeader } from '@/components/ui/Header';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { rosterTeamFormSchema, toRosterTeamValues } from '@/domain/tournament/seriesForm';
import { useExitRoute } from '@/hooks/tournaments/useExitRoute';
import {
  useDeleteRosterTeam,
  useMergeRosterTeam,
  useRoster,
  useUpdateRosterTeam,
} from '@/hooks/tournaments/useRoster';
import { useLastValue } from '@/hooks/useLastValue';
import { applyFieldErrors } from '@/services/api/applyFieldErrors';
import type { RosterTeam, Series } from '@/services/api/schema';
import { playHaptic } from '@/services/haptics';

import { MergeTeamButton } from './MergeTeamButton';

const NOT_FOUND = {
  icon: 'account-off-outline',
  title: 'Team not found',
  message: 'It was merged or removed from the roster.',
} as const;

export function RosterTeamEditor({ series, teamId }: { series: Series; teamId: string }) {
  const query = useRoster(series.id);
  // Kept after a merge or removal takes the team off the roster, until the form has left the screen.
  const team = useLastValue(query.data?.find(({ id }) => id === teamId) ?? null);
  const otherTeams = query.data?.filter(({ id }) => id !== teamId) ?? [];

  return (
    <QueryScreen title="Edit team" query={{ ...query, data: query.data && team }} notFound={NOT_FOUND}>
      {(editedTeam) => <RosterTeamForm series={series} team={editedTeam} otherTeams={otherTeams} />}
    </QueryScreen>
  );
}

interface RosterTeamFormProps {
  series: Series;
  team: RosterTeam;
  otherTeams: readonly RosterTeam[];
}

function RosterTeamForm({ series, team, otherTeams }: RosterTeamFormProps) {
  const update = useUpdateRosterTeam(series.id, team.id);
  const merge = useMergeRosterTeam(series.id, team.id);
  const deletion = useDeleteRosterTeam(series.id);
  const form = useForm({
    resolver: zodResolver(rosterTeamFormSchema),
    defaultValues: toRosterTeamValues(team),
  });
  const { control, setValue, formState } = form;
  const isGuest = useWatch({ control, name: 'isGuest' });

  const isDone = update.isSuccess || merge.isSuccess || deletion.isSuccess;
  useExitRoute(isDone ? `/series/${series.id}` : undefined);

  const submit = form.handleSubmit((input) =>
    update.mutate(input, {
      onSuccess: () => playHaptic('success'),
      onError: (error) => applyFieldErrors(error, form),
    }),
  );

  return (
    <Screen
      header={<StackHeader title="Edit team" subtitle={series.name} />}
      footer={
        <SaveFooter
          label="Save changes"
          mutation={update}
          hasFieldErrors={Object.keys(formState.errors).length > 0}
          onPress={() => void submit()}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Team name"
        hint="A new name shows in every event of the series."
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Card>
        <SwitchRow
          label="Guest"
          description="Takes a place but earns no points"
          value={isGuest}
          onChange={(isOn) => setValue('isGuest', isOn, { shouldDirty: true })}
        />
      </Card>
      <Card title="Season adjustment (optional)">
        <FormTextField
          control={control}
          name="adjustment.points"
          label="Points"
          hint="Meeting points, or a fine with a minus sign."
          keyboardType="numbers-and-punctuation"
        />
        <FormTextField
          control={control}
          name="adjustment.reason"
          label="Reason"
          placeholder="Meeting points"
          maxLength={60}
        />
      </Card>
      {otherTeams.length > 0 && <MergeTeamButton team={team} otherTeams={otherTeams} merge={merge} />}
      {team.entryCount === 0 && (
        <DeleteButton
          label="Remove team"
          message={`${team.name} leaves the roster.`}
          recordId={team.id}
          mutation={deletion}
        />
      )}
      <DiscardChangesSheet hasChanges={formState.isDirty && !isDone} />
    </Screen>
  );
}
