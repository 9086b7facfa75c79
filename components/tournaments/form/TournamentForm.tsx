import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { DiscardChangesSheet } from '@/components/forms/DiscardChangesSheet';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { StackHeader } from '@/components/ui/Header';
import { PickerField } from '@/components/ui/PickerField';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { WaterPickerSheet } from '@/components/waters/WaterPickerSheet';
import { summarizeClubRules } from '@/domain/tournament/clubRulesForm';
import {
  MAX_RULES_TEXT_LENGTH,
  toTournamentInput,
  tournamentFormSchema,
  type TournamentFormValues,
} from '@/domain/tournament/tournamentForm';
import { useExitRoute } from '@/hooks/tournaments/useExitRoute';
import { useDeleteTournament, useSaveTournament } from '@/hooks/tournaments/useTournamentMutations';
import { applyFieldErrors } from '@/services/api/applyFieldErrors';
import { playHaptic } from '@/services/haptics';

import { ClubRulesFields } from './ClubRulesFields';
import { ClubRulesSection } from './ClubRulesSection';
import { DeleteButton } from './DeleteButton';
import { SaveFooter } from './SaveFooter';
import { ScheduleFields } from './ScheduleFields';
import { SeriesField } from './SeriesField';

const FORMATS = [
  { value: 'totalWeight', label: 'Total weight' },
  { value: 'bigFishOnly', label: 'Heaviest fish' },
] as const;
const MARK_DIRTY = { shouldDirty: true };

interface TournamentFormProps {
  /** Omitted for a new draft. */
  tournamentId?: string;
  initialValues: TournamentFormValues;
}

export function TournamentForm({ tournamentId, initialValues }: TournamentFormProps) {
  const save = useSaveTournament(tournamentId);
  const deletion = useDeleteTournament();
  const [isWaterPickerOpen, setIsWaterPickerOpen] = useState(false);
  const form = useForm({ resolver: zodResolver(tournamentFormSchema), defaultValues: initialValues });
  const { control, setValue, formState } = form;
  const [water, series, format, maxFish, bigFishBonus, usesSeriesRules, clubRules] = useWatch({
    control,
    name: ['water', 'series', 'format', 'maxFish', 'bigFishBonus', 'usesSeriesRules', 'clubRules'],
  });

  const exitRoute = deletion.isSuccess
    ? '/tournaments'
    : save.data && (`/tournaments/${save.data.id}` as const);
  useExitRoute(exitRoute);

  const inheritsRules = series !== null && usesSeriesRules;
  const submit = form.handleSubmit((values) =>
    save.mutate(toTournamentInput(values), {
      onSuccess: () => playHaptic('success'),
      onError: (error) => applyFieldErrors(error, form),
    }),
  );

  return (
    <FormProvider {...form}>
      <Screen
        header={<StackHeader title={tournamentId ? 'Edit tournament' : 'New tournament'} />}
        footer={
          <SaveFooter
            label={tournamentId ? 'Save changes' : 'Save draft'}
            mutation={save}
            hasFieldErrors={Object.keys(formState.errors).length > 0}
            onPress={() => void submit()}
          />
        }
      >
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Spring Open"
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <PickerField
          label="Water"
          icon="waves"
          placeholder="Choose a water"
          value={water && `${water.name}, ${water.state}`}
          error={formState.errors.water?.message}
          onPress={() => setIsWaterPickerOpen(true)}
        />
        <ScheduleFields water={water} />
        <SeriesField value={series} onChange={(choice) => setValue('series', choice, MARK_DIRTY)} />
        <Card title="Scoring">
          <SegmentedControl
            label="Scoring"
            options={FORMATS}
            value={format}
            onChange={(value) => setValue('format', value, MARK_DIRTY)}
          />
          <Stepper
            label="Fish limit"
            description={
              format === 'totalWeight' ? 'Each team’s heaviest count' : 'Only the heaviest one scores'
            }
            value={maxFish}
            min={1}
            max={10}
            onChange={(value) => setValue('maxFish', value, MARK_DIRTY)}
          />
          <Stepper
            label="Big fish bonus"
            description="Extra points"
            value={bigFishBonus}
            min={0}
            max={100}
            onChange={(value) => setValue('bigFishBonus', value, MARK_DIRTY)}
          />
        </Card>
        <ClubRulesSection
          summary={inheritsRules ? `Same as ${series.name}` : summarizeClubRules(clubRules)}
          hasErrors={Boolean(formState.errors.clubRules)}
        >
          {series && (
            <SwitchRow
              label="Use the series’ rules"
              value={usesSeriesRules}
              onChange={(isOn) => setValue('usesSeriesRules', isOn, MARK_DIRTY)}
            />
          )}
          {(!inheritsRules || formState.errors.clubRules) && <ClubRulesFields />}
        </ClubRulesSection>
        <FormTextField
          control={control}
          name="rulesText"
          label="Other rules (optional)"
          placeholder="Launch ramp, size limit, entry fee, payouts"
          multiline
          maxLength={MAX_RULES_TEXT_LENGTH}
        />
        {tournamentId && (
          <DeleteButton
            label="Delete tournament"
            message="Its entrants and weights are deleted too. This can’t be undone."
            recordId={tournamentId}
            mutation={deletion}
          />
        )}
        <WaterPickerSheet
          isOpen={isWaterPickerOpen}
          onClose={() => setIsWaterPickerOpen(false)}
          onSelect={(choice) => setValue('water', choice, { ...MARK_DIRTY, shouldValidate: true })}
        />
        <DiscardChangesSheet hasChanges={formState.isDirty && !exitRoute} />
      </Screen>
    </FormProvider>
  );
}
