import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { entrySchema } from '@/domain/tournament/entrantForm';
import { useRequireSignIn } from '@/hooks/account/useRequireSignIn';
import { useSession } from '@/hooks/account/useSession';
import { useJoinTournament, useWithdrawFromTournament } from '@/hooks/tournaments/useTournamentMutations';
import { useIsHost } from '@/hooks/tournaments/useTournaments';
import { getErrorMessage } from '@/services/api/ApiError';
import { applyFieldErrors } from '@/services/api/applyFieldErrors';
import type { Tournament } from '@/services/api/schema';

/** Joins an upcoming tournament, or withdraws from it. */
export function EntryButton({ tournament }: { tournament: Tournament }) {
  const isHost = useIsHost(tournament);
  const requireSignIn = useRequireSignIn();
  const [openSheet, setOpenSheet] = useState<'join' | 'withdraw' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const withdraw = useWithdrawFromTournament(tournament.id);

  return (
    <>
      {tournament.myEntrantId === null ? (
        <Button
          label={isHost ? 'Enter your own team' : 'Join tournament'}
          variant={isHost ? 'secondary' : 'primary'}
          onPress={() => requireSignIn(() => setOpenSheet('join'))}
        />
      ) : (
        <Button label="Withdraw" variant="secondary" onPress={() => setOpenSheet('withdraw')} />
      )}
      <Sheet
        isOpen={openSheet === 'join'}
        onClose={closeSheet}
        title="Join tournament"
        subtitle={tournament.name}
      >
        <JoinForm tournament={tournament} onJoined={closeSheet} />
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'withdraw'}
        isDestructive
        title="Withdraw your team?"
        message="You can join again until the start."
        confirmLabel="Withdraw team"
        isLoading={withdraw.isPending}
        error={withdraw.error ? getErrorMessage(withdraw.error) : undefined}
        onConfirm={() => withdraw.mutate(undefined, { onSuccess: closeSheet })}
        onClose={closeSheet}
        onHidden={withdraw.reset}
      />
    </>
  );
}

function JoinForm({ tournament, onJoined }: { tournament: Tournament; onJoined: () => void }) {
  const { user } = useSession();
  const join = useJoinTournament(tournament.id);
  const form = useForm({
    resolver: zodResolver(entrySchema),
    defaultValues: { teamName: user?.displayName ?? '' },
  });
  const { errors } = form.formState;

  const submit = form.handleSubmit(({ teamName }) =>
    join.mutate(teamName, {
      onSuccess: () => {
        showToast('You’re in');
        onJoined();
      },
      onError: (error) => applyFieldErrors(error, form),
    }),
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="teamName"
        label="Team name"
        hint={
          tournament.seriesId === null
            ? 'Shown on the public scoreboard.'
            : 'Already on the series roster? You’ll enter under that name.'
        }
        autoCapitalize="words"
        enterKeyHint="done"
        selectTextOnFocus
        onSubmitEditing={() => void submit()}
      />
      {join.error && !errors.teamName && <Banner color="danger" message={getErrorMessage(join.error)} />}
      <Button label="Join" isLoading={join.isPending} onPress={() => void submit()} />
    </>
  );
}
