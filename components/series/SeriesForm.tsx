import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { DiscardChangesSheet } from '@/components/forms/DiscardChangesSheet';
import { ClubRulesFields } from '@/components/tournaments/form/ClubRulesFields';
import { ClubRulesSection } from '@/components/tournaments/form/ClubRulesSection';
import { DeleteButton } from '@/components/tournaments/form/DeleteButton';
import { SaveFooter } from '@/components/tournaments/form/SaveFooter';
import { Banner } from '@/components/ui/Banner';
import { FormTextField } from '@/components/ui/FormTextField';
import { StackHeader } from '@/components/ui/Header';
import { Divider } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { summarizeClubRules } from '@/domain/tournament/clubRulesForm';
import { seriesFormSchema, toSeriesValues } from '@/domain/tournament/seriesForm';
import { useExitRoute } from '@/hooks/tournaments/useExitRoute';
import { useDeleteSeries, useSaveSeries } from '@/hooks/tournaments/useSeries';
import { useNow } from '@/hooks/useNow';
import { applyFieldErrors } from '@/services/api/applyFieldErrors';
import type { Series } from '@/services/api/schema';
import { playHaptic } from '@/services/haptics';

const INITIAL_BEST_EVENT_COUNT = 5;

/** Creates a series, or edits `series`. */
export function SeriesForm({ series }: { series?: Series }) {
  const save = useSaveSeries(series?.id);
  const deletion = useDeleteSeries();
  const currentYear = new Date(useNow()).getFullYear();
  const form = useForm({
    resolver: zodResolver(seriesFormSchema),
    defaultValues: toSeriesValues(series, currentYear),
  });
  const { control, formState } = form;
  const [bestEventCount, clubRules] = useWatch({ control, name: ['bestEventCount', 'clubRules'] });

  const exitRoute = deletion.isSuccess
    ? '/tournaments?tab=series'
    : save.data && (`/series/${save.data.id}` as const);
  useExitRoute(exitRoute);

  const setBestEventCount = (count: number | null) =>
    form.setValue('bestEventCount', count, { shouldDirty: true });
  const submit = form.handleSubmit((values) =>
    save.mutate(values, {
      onSuccess: () => playHaptic('success'),
      onError: (error) => applyFieldErrors(error, form),
    }),
  );

  return (
    <FormProvider {...form}>
      <Screen
        header={<StackHeader title={series ? 'Edit series' : 'New series'} />}
        footer={
          <SaveFooter
            label={series ? 'Save changes' : 'Create series'}
            mutation={save}
            hasFieldErrors={Object.keys(formState.errors).length > 0}
            onPress={() => void submit()}
          />
        }
      >
        {Boolean(series?.finalEventCount) && (
          <Banner color="info" icon="lock-outline" message="Final events keep their places and points." />
        )}
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="River Trail"
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <FormTextField
          control={control}
          name="year"
          label="Season"
          inputMode="numeric"
          maxLength={4}
          selectTextOnFocus
        />
        <ClubRulesSection
          summary={summarizeClubRules(clubRules, bestEventCount !== null)}
          hasErrors={Boolean(formState.errors.clubRules)}
        >
          <ClubRulesFields />
          <Divider />
          <SwitchRow
            label="Drop the worst events"
            description="Only each team’s best scores count"
            value={bestEventCount !== null}
            onChange={(isOn) => setBestEventCount(isOn ? INITIAL_BEST_EVENT_COUNT : null)}
          />
          {bestEventCount !== null && (
            <Stepper
              label="Events that count"
              value={bestEventCount}
              min={1}
              max={100}
              onChange={setBestEventCount}
            />
          )}
        </ClubRulesSection>
        {series?.eventCount === 0 && (
          <DeleteButton
            label="Delete series"
            message="Its roster is deleted too. This can’t be undone."
            recordId={series.id}
            mutation={deletion}
          />
        )}
        <DiscardChangesSheet hasChanges={formState.isDirty && !exitRoute} />
      </Screen>
    </FormProvider>
  );
}
