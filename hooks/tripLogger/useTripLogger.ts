import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSaveTrip } from '@/hooks/logbook/useTrips';
import type { TripDraft } from '@/services/tripLogger/draftStorage';
import { toTripValues } from '@/services/tripLogger/tripForm';
import { tripFormSchema, type TripForm } from '@/services/tripLogger/tripFormSchema';

import { useDraftPhotos } from './useDraftPhotos';
import { useDiscardTripDraft, useWriteTripDraft } from './useTripDraft';

export const LOGGER_STEPS: readonly { title: string; fields: (keyof TripForm)[] }[] = [
  { title: 'Place & time', fields: ['location', 'start', 'end'] },
  { title: 'Conditions', fields: ['conditions', 'notes'] },
  { title: 'Catches', fields: ['catches'] },
];

/** The logger's form, current step and draft. `initialDraft` is read once. */
export function useTripLogger(initialDraft: TripDraft) {
  const { original } = initialDraft;
  const form = useForm<TripForm>({
    resolver: zodResolver(tripFormSchema),
    defaultValues: initialDraft.values,
  });
  const [stepIndex, setStepIndex] = useState(initialDraft.stepIndex);
  const photos = useDraftPhotos(original);
  const writeDraft = useWriteTripDraft(original?.id);
  const discardDraft = useDiscardTripDraft(original?.id);
  const saveTrip = useSaveTrip();
  const stepFields = LOGGER_STEPS[stepIndex]?.fields ?? [];

  const storeDraft = (draftStepIndex: number) =>
    // The form mutates its values in place, so the draft takes a copy.
    writeDraft.mutate({ stepIndex: draftStepIndex, values: structuredClone(form.getValues()), original });

  const handleValuesChange = useEffectEvent(() => {
    storeDraft(stepIndex);
    // An error can depend on another field, as the end does on the start, so all shown errors are rechecked.
    const invalidFields = stepFields.filter((name) => form.getFieldState(name).invalid);
    if (invalidFields.length > 0) void form.trigger(invalidFields);
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => handleValuesChange() }),
    [form],
  );

  const openStep = (index: number) => {
    setStepIndex(index);
    storeDraft(index);
  };
  const validateStep = () => form.trigger(stepFields, { shouldFocus: true });

  return {
    form,
    photos,
    stepIndex,
    hasChanges: !writeDraft.isIdle,
    isDraftFailing: writeDraft.isError,
    isSaving: saveTrip.isPending || saveTrip.isSuccess,
    saveError: saveTrip.error,
    validateStep,
    openPreviousStep: () => openStep(stepIndex - 1),
    openNextStep: () => openStep(stepIndex + 1),
    /** Calls `onSaved` once the trip is in the write queue. A failure keeps the draft. */
    save(onSaved: () => void): void {
      const edit = { values: toTripValues(form.getValues(), original), original };
      saveTrip.mutate(edit, { onSuccess: () => writeDraft.mutate(null, { onSettled: onSaved }) });
    },
    discard(onDiscarded: () => void): void {
      discardDraft.mutate(undefined, { onSettled: onDiscarded });
    },
  };
}
