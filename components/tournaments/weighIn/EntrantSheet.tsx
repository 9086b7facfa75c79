import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { InlineConfirmation } from '@/components/ui/InlineConfirmation';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getNextBoatNumber, type EntrantChange, type LocalEntrant } from '@/domain/tournament/entrantChanges';
import { createEntrantSchema } from '@/domain/tournament/entrantForm';
import { useEnqueueWrite } from '@/hooks/sync/useEnqueueWrite';
import type { Tournament } from '@/services/api/schema';
import { playHaptic } from '@/services/haptics';
import { createVersion } from '@/services/sync/version';
import { scoringWrite } from '@/services/tournaments/scoringWrite';

interface EntrantFormProps {
  tournament: Tournament;
  entrants: readonly LocalEntrant[];
  /** Absent to add a team. */
  entrant?: LocalEntrant | null;
  initialTeamName?: string;
  onSaved?: (entrantId: string) => void;
  onClose: () => void;
}

/** Adds, edits or removes one entrant, with or without signal. */
export function EntrantSheet({
  isOpen,
  onHidden,
  ...formProps
}: EntrantFormProps & { isOpen: boolean; onHidden?: () => void }) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={formProps.onClose}
      onHidden={onHidden}
      title={formProps.entrant ? 'Edit team' : 'Add team'}
    >
      <EntrantForm {...formProps} />
    </Sheet>
  );
}

function EntrantForm({
  tournament,
  entrants,
  entrant,
  initialTeamName = '',
  onSaved,
  onClose,
}: EntrantFormProps) {
  const [entrantId] = useState(() => entrant?.id ?? randomUUID());
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const write = useEnqueueWrite(scoringWrite);
  const form = useForm({
    resolver: zodResolver(createEntrantSchema(entrants.filter(({ id }) => id !== entrantId))),
    defaultValues: {
      teamName: entrant?.teamName ?? initialTeamName,
      boatNumber: String(entrant?.boatNumber ?? getNextBoatNumber(entrants)),
      isGuest: entrant?.isGuest ?? false,
    },
  });

  function enqueueChange(teamName: string, change: EntrantChange) {
    const onSuccess = () => {
      playHaptic('success');
      if (change.type === 'saveEntrant') onSaved?.(entrantId);
      onClose();
    };
    write.mutate({ tournamentId: tournament.id, teamName, change }, { onSuccess });
  }

  const submit = form.handleSubmit(({ isGuest, ...values }) => {
    const updatedAt = createVersion(entrant?.updatedAt);
    // Omitted for a new team, so that a guest on the roster stays a guest.
    const guestField = Boolean(entrant) || isGuest ? { isGuest } : {};
    enqueueChange(values.teamName, {
      type: 'saveEntrant',
      entrantId,
      entrant: { ...values, ...guestField, id: entrantId, updatedAt },
    });
  });

  if (entrant && isConfirmingRemoval) {
    const removeEntrant = () =>
      enqueueChange(entrant.teamName, {
        type: 'deleteEntrant',
        entrantId,
        updatedAt: createVersion(entrant.updatedAt),
      });
    return (
      <InlineConfirmation
        message={`Remove ${entrant.teamName} and any weights it has from this event?`}
        confirmLabel="Remove team"
        error={write.error}
        onConfirm={removeEntrant}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
    );
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="teamName"
        label="Team name"
        autoFocus={!entrant}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      <FormTextField
        control={form.control}
        name="boatNumber"
        label="Boat number"
        inputMode="numeric"
        selectTextOnFocus
      />
      {tournament.seriesId !== null && (
        <Controller
          control={form.control}
          name="isGuest"
          render={({ field }) => (
            <SwitchRow
              label="Guest"
              description="Takes a place but earns no points"
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {write.error && <Banner color="danger" message={write.error.message} />}
      <Row>
        {entrant && <Button label="Remove" variant="danger" onPress={() => setIsConfirmingRemoval(true)} />}
        <Button isFlexible label="Save team" isLoading={write.isPending} onPress={() => void submit()} />
      </Row>
    </>
  );
}
