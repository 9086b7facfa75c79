import { Banner } from '@/components/ui/Banner';
import type { Tally } from '@/domain/tournament/unofficialOrder';
import { useUnsentScoringWrites } from '@/hooks/tournaments/useEntrants';
import type { Tournament, TournamentStatus } from '@/services/api/schema';

const LOCK_MESSAGES = {
  draft: 'Publish the event first. Weights open at its start time.',
  upcoming: 'Weights open at the start time.',
  final: 'Results are final. Weights are locked.',
};

/** Renders nothing while the event is live. */
export function LockBanner({ status }: { status: TournamentStatus }) {
  return status !== 'live' && <Banner icon="lock-outline" color="info" message={LOCK_MESSAGES[status]} />;
}

interface WeighNoticesProps {
  tournament: Tournament;
  tally: Tally;
  isByFish: boolean;
}

/** Says why what the host enters for this team does not count. */
export function WeighNotices({ tournament, tally, isByFish }: WeighNoticesProps) {
  const refusal = useUnsentScoringWrites(tournament.id).find(
    (write) => write.refusal !== null && write.payload.change.entrantId === tally.entrant.id,
  )?.refusal;
  const fishWarning = tournament.status === 'live' && isByFish && findFishWarning(tally);

  return (
    <>
      <LockBanner status={tournament.status} />
      {refusal ? <Banner color="danger" message={`A change was refused. ${refusal}`} /> : null}
      {fishWarning ? <Banner message={fishWarning} /> : null}
    </>
  );
}

function findFishWarning({ status, entrant }: Tally): string | null {
  if (status === 'disqualified') return 'This team is disqualified, so its fish won’t count.';
  if (status === 'didNotWeigh')
    return 'Switch off “Did not weigh” under Penalties, or these fish won’t count.';
  return entrant.slip?.bag ? 'This team has a bag, so single fish won’t count.' : null;
}
