import { ListGroup } from '@/components/ui/ListGroup';
import { QueryFallback } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { usePopularWaters } from '@/hooks/waters/useWaters';
import type { Water } from '@/services/api/schema';
import { clearRecentWaters, useRecentWatersStore } from '@/store/recentWaters';

import { WaterScoreRow } from './WaterScoreRow';

const ROW_COUNT = 5;

function ScoreList({ waters, now }: { waters: Water[]; now: number }) {
  return (
    <ListGroup>
      {waters.slice(0, ROW_COUNT).map((water) => (
        <WaterScoreRow key={water.id} water={water} now={now} />
      ))}
    </ListGroup>
  );
}

function PopularWaters({ now }: { now: number }) {
  const query = usePopularWaters();
  if (query.data?.length === 0) return null;
  return (
    <>
      <SectionHeader title="Popular waters" />
      {query.data ? <ScoreList waters={query.data} now={now} /> : <QueryFallback query={query} />}
    </>
  );
}

/** The user's recent waters with their scores; popular ones until there are any. */
export function HomeWaters({ now }: { now: number }) {
  const recentWaters = useRecentWatersStore(({ waters }) => waters);
  if (recentWaters.length === 0) return <PopularWaters now={now} />;
  return (
    <>
      <SectionHeader title="Recent" action={{ label: 'Clear', onPress: clearRecentWaters }} />
      <ScoreList waters={recentWaters} now={now} />
    </>
  );
}
