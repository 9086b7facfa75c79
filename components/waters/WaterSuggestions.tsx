import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { usePopularWaters } from '@/hooks/waters/useWaters';
import { clearRecentWaters, useRecentWatersStore } from '@/store/recentWaters';

import { WaterList, type WaterListProps } from './WaterList';

/** What a search shows before anything is typed: recent waters, or else popular ones. */
export function WaterSuggestions({ onSelect }: Pick<WaterListProps, 'onSelect'>) {
  const recentWaters = useRecentWatersStore(({ waters }) => waters);
  const popularWaters = usePopularWaters();

  if (recentWaters.length > 0) {
    return (
      <>
        <SectionHeader title="Recent" action={{ label: 'Clear', onPress: clearRecentWaters }} />
        <WaterList waters={recentWaters} onSelect={onSelect} />
      </>
    );
  }
  return (
    <>
      <SectionHeader title="Popular waters" />
      <QueryView query={popularWaters} subject="waters">
        {(waters) => <WaterList waters={waters} onSelect={onSelect} />}
      </QueryView>
    </>
  );
}
