import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useWaterSearch } from '@/hooks/waters/useWaters';
import { useRecentWatersStore } from '@/store/recentWaters';

import { WaterList, type WaterListProps } from './WaterList';

interface WaterSearchResultsProps extends Pick<WaterListProps, 'onSelect'> {
  /** Trimmed and not empty. */
  text: string;
}

export function WaterSearchResults({ text, onSelect }: WaterSearchResultsProps) {
  const search = useWaterSearch(text);
  const recentWaters = useRecentWatersStore(({ waters }) => waters);

  if (search.data === undefined) {
    // Without the server, the waters that this phone already knows can still be chosen.
    const recentMatches = recentWaters.filter(({ name }) => name.toLowerCase().includes(text.toLowerCase()));
    return (
      <>
        {search.isError && recentMatches.length > 0 && (
          <>
            <SectionHeader title="Recent" />
            <WaterList waters={recentMatches} onSelect={onSelect} />
          </>
        )}
        <QueryFallback query={search} />
      </>
    );
  }
  if (search.data.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        title="No US waters match"
        message="Check the spelling, or try fewer words."
      />
    );
  }
  return <WaterList waters={search.data} onSelect={onSelect} />;
}
