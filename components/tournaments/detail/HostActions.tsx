import { useRouter } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { showErrorToast, showToast } from '@/components/ui/Toast';
import { useEntrants } from '@/hooks/tournaments/useEntrants';
import { usePublishTournament } from '@/hooks/tournaments/useTournamentMutations';
import type { Tournament } from '@/services/api/schema';

import { EntryButton } from './EntryButton';

interface HostActionsProps {
  tournament: Tournament;
  scoreboardVersion: number | undefined;
}

/** The host's next step, by status. */
export function HostActions({ tournament, scoreboardVersion }: HostActionsProps) {
  const router = useRouter();
  const publish = usePublishTournament(tournament.id);
  // Keeps the entrants saved on the phone, for a weigh-in without signal.
  useEntrants(tournament.id, scoreboardVersion);

  const openWeighIn = () => router.push(`/tournaments/${tournament.id}/weigh-in`);
  const publishDraft = () =>
    publish.mutate(undefined, {
      onSuccess: () => showToast('Published. Everyone can see it now.'),
      onError: showErrorToast,
    });

  switch (tournament.status) {
    case 'draft':
      return (
        <Button
          label="Publish"
          icon="bullhorn-outline"
          isLoading={publish.isPending}
          onPress={publishDraft}
        />
      );
    case 'upcoming':
      return <EntryButton tournament={tournament} />;
    case 'live':
      return <Button label="Enter weights" icon="scale" onPress={openWeighIn} />;
    case 'final':
      return <Button label="Weigh-in record" icon="lock-outline" variant="secondary" onPress={openWeighIn} />;
  }
}
