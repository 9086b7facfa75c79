import { type ComponentProps, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { ListScreen } from '@/components/ui/ListScreen';
import { QueryFallback, QueryNotice } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MIN_SEARCH_LENGTH, useAnglerList, useAnglerSearch } from '@/hooks/social/useAnglers';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { AnglerRow, BlockedAnglerRow } from './AnglerRow';

const SEARCH_DELAY_MS = 120;

const LISTS = [
  { value: 'suggested', label: 'Suggested' },
  { value: 'followed', label: 'Following' },
  { value: 'blocked', label: 'Blocked' },
] as const;

type ListName = (typeof LISTS)[number]['value'];

const emptyStates: Record<ListName | 'search', ComponentProps<typeof EmptyState>> = {
  suggested: {
    icon: 'map-marker-account-outline',
    title: 'No suggestions yet',
    message: 'Save a spot to see who else shares catches from that water, or search by name.',
  },
  followed: {
    icon: 'account-group-outline',
    title: "You aren't following anyone",
    message: 'Search for a fishing partner by name.',
  },
  blocked: { icon: 'account-cancel-outline', title: "You haven't blocked anyone" },
  search: {
    icon: 'account-search-outline',
    title: 'No anglers match',
    message: 'Try the start of their name.',
  },
};

export function AnglersScreen() {
  const [listName, setListName] = useState<ListName>('suggested');
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const list = useAnglerList(listName);
  const search = useAnglerSearch(searchText);

  const view = searchText.length >= MIN_SEARCH_LENGTH ? 'search' : listName;
  const query = view === 'search' ? search : list;
  const anglers = query.data ?? [];
  const RowComponent = view === 'blocked' ? BlockedAnglerRow : AnglerRow;

  return (
    <ListScreen
      header={
        <>
          <StackHeader title="Anglers" />
          <SearchField placeholder="Search by name" value={text} onChangeText={setText} />
          {view !== 'search' && (
            <SegmentedControl label="Anglers" options={LISTS} value={listName} onChange={setListName} />
          )}
        </>
      }
      gap="none"
      data={anglers}
      keyExtractor={({ angler }) => angler.id}
      renderItem={({ item, index }) => (
        <ListGroupItem index={index} count={anglers.length}>
          <RowComponent {...item} />
        </ListGroupItem>
      )}
      onRefresh={query.refetch}
      listHeader={<QueryNotice query={query} subject="anglers" />}
      ListEmptyComponent={
        query.data ? <EmptyState {...emptyStates[view]} /> : <QueryFallback query={query} />
      }
    />
  );
}
