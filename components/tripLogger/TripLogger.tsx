import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, type ScrollView } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { StepProgress } from '@/components/ui/StepProgress';
import { showToast } from '@/components/ui/Toast';
import { joinDetails } from '@/domain/numbers';
import { getLocationName } from '@/domain/tripSummary';
import { formatTripTimes } from '@/domain/tripTimes';
import { LOGGER_STEPS, useTripLogger } from '@/hooks/tripLogger/useTripLogger';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useGoBack } from '@/hooks/useGoBack';
import { playHaptic } from '@/services/haptics';
import type { TripDraft } from '@/services/tripLogger/draftStorage';

import { CatchesStep } from './CatchesStep';
import { ConditionsStep } from './ConditionsStep';
import { DiscardDraftSheet, DraftStatus, LeaveLoggerSheet } from './DraftPrompts';
import { LocationTimeStep } from './LocationTimeStep';

interface TripLoggerProps {
  /** Read once, on mount. */
  storedDraft: TripDraft | null;
  createDraft: () => TripDraft;
  onRestart: () => void;
}

const stepTitles = LOGGER_STEPS.map(({ title }) => title);

/** Names the place, because the draft also opens from a link to another water. */
function describeRestoredDraft({ values: { location }, original }: TripDraft): string {
  return location && !original
    ? `Picking up your trip at ${getLocationName(location)}.`
    : 'Picking up where you left off.';
}

export function TripLogger({ storedDraft, createDraft, onRestart }: TripLoggerProps) {
  const [initialDraft] = useState(() => storedDraft ?? createDraft());
  const [isRestored] = useState(storedDraft !== null);
  const [prompt, setPrompt] = useState<'leave' | 'restart' | null>(null);
  const logger = useTripLogger(initialDraft);
  const { form, stepIndex } = logger;
  const [location, start, end] = useWatch({ control: form.control, name: ['location', 'start', 'end'] });
  const scrollRef = useRef<ScrollView>(null);
  const goBack = useGoBack();

  const isEditing = initialDraft.original !== undefined;
  const isLastStep = stepIndex === LOGGER_STEPS.length - 1;
  const hasDraft = isRestored || logger.hasChanges;
  const close = () => (hasDraft ? setPrompt('leave') : goBack());
  useAndroidBack(stepIndex > 0 ? logger.openPreviousStep : close);

  const handleSaved = () => {
    showToast('Trip saved', 'success');
    if (isEditing) goBack();
    else router.dismissTo({ pathname: '/logbook', params: { view: 'trips' } });
  };

  // Text fields and catches bring their own errors into view; the first step's pickers cannot take focus.
  const revealError = () => {
    playHaptic('error');
    if (stepIndex > 0) return;
    if (location) scrollRef.current?.scrollToEnd();
    else scrollRef.current?.scrollTo({ y: 0 });
  };

  const submitStep = async () => {
    Keyboard.dismiss();
    if (!(await logger.validateStep())) revealError();
    else if (isLastStep) logger.save(handleSaved);
    else logger.openNextStep();
  };

  const header = (
    <Column>
      <StackHeader
        variant="close"
        title={isEditing ? 'Edit trip' : 'Log a trip'}
        subtitle={
          location && stepIndex > 0
            ? joinDetails(getLocationName(location), formatTripTimes({ start, end }, location.timeZone))
            : 'Where and when did you fish?'
        }
        onBack={close}
      />
      <StepProgress steps={stepTitles} currentIndex={stepIndex} />
    </Column>
  );

  const footer = (
    <Column gap="sm">
      {logger.saveError && <Banner color="danger" message={logger.saveError.message} />}
      <Row>
        {stepIndex > 0 && (
          <Button
            label="Back"
            variant="secondary"
            style={styles.backButton}
            onPress={logger.openPreviousStep}
          />
        )}
        <Button
          label={isLastStep ? 'Save' : 'Next'}
          isFlexible
          isLoading={logger.isSaving}
          onPress={() => void submitStep()}
        />
      </Row>
    </Column>
  );

  return (
    <FormProvider {...form}>
      {/* The key starts each step at the top. */}
      <Screen key={stepIndex} header={header} footer={footer} scrollRef={scrollRef}>
        {isRestored && stepIndex === initialDraft.stepIndex && (
          <Banner
            color="info"
            icon="history"
            message={describeRestoredDraft(initialDraft)}
            action={{ label: 'Start over', onPress: () => setPrompt('restart') }}
          />
        )}
        {stepIndex === 0 && <LocationTimeStep scrollRef={scrollRef} />}
        {stepIndex === 1 && location && <ConditionsStep location={location} />}
        {stepIndex === 2 && <CatchesStep photos={logger.photos} scrollRef={scrollRef} />}
        {hasDraft && <DraftStatus isFailing={logger.isDraftFailing} />}
      </Screen>
      <LeaveLoggerSheet
        isOpen={prompt === 'leave'}
        onClose={() => setPrompt(null)}
        onKeep={goBack}
        onDiscard={() => logger.discard(goBack)}
      />
      <DiscardDraftSheet
        isOpen={prompt === 'restart'}
        onClose={() => setPrompt(null)}
        onDiscard={() => logger.discard(onRestart)}
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  backButton: { minWidth: '30%' },
});
