import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { describePlaceAndPoints } from '@/domain/tournament/labels';
import { useEntrants } from '@/hooks/tournaments/useEntrants';
import type { Scoreboard, Tournament } from '@/services/api/schema';

import { CatchDetails } from './CatchDetails';

interface CatchSheetProps {
  tournament: Tournament;
  scoreboard: Scoreboard | undefined;
  entrantId: string | null;
  isOpen: boolean;
  onClose: () => void;
}

export function CatchSheet({ isOpen, onClose, ...contentProps }: CatchSheetProps) {
  const result = contentProps.scoreboard?.results.find(
    ({ entrantId }) => entrantId === contentProps.entrantId,
  );
  const subtitle = result && result.status !== 'pending' ? describePlaceAndPoints(result) : undefined;

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={result?.teamName ?? 'Team'} subtitle={subtitle}>
      <CatchSheetContent {...contentProps} />
    </Sheet>
  );
}

// Mounted only while the sheet shows, so that spectators download single fish only on request.
function CatchSheetContent({
  tournament,
  scoreboard,
  entrantId,
}: Omit<CatchSheetProps, 'isOpen' | 'onClose'>) {
  const query = useEntrants(tournament.id, scoreboard?.version);
  return (
    <QueryView query={query} variant="block" subject="weights">
      {(entrants) => {
        const entrant = entrants.find(({ id }) => id === entrantId);
        return entrant && <CatchDetails entrant={entrant} rules={tournament} />;
      }}
    </QueryView>
  );
}
