import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { List } from '@/components/ui/ListScreen';
import { QueryFallback, QueryNotice } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import type { PostsQuery } from '@/hooks/social/usePosts';
import type { Post } from '@/services/api/schema';

import { PostCard } from './PostCard';

interface PostListProps {
  query: PostsQuery;
  emptyState: ReactElement;
  listHeader?: ReactNode;
  onOpenOptions: (post: Post) => void;
}

export function PostList({ query, emptyState, listHeader, onOpenOptions }: PostListProps) {
  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };

  return (
    <List
      data={query.data}
      keyExtractor={(post) => post.id}
      renderItem={({ item }) => <PostCard post={item} onOpenOptions={onOpenOptions} />}
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
      listHeader={
        <>
          <QueryNotice query={query} subject="catches" />
          {listHeader}
        </>
      }
      ListEmptyComponent={
        query.data ? emptyState : <QueryFallback query={query} skeleton={<PostSkeletons />} />
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            label="Older catches"
            variant="secondary"
            isLoading={query.isFetchingNextPage}
            onPress={loadNextPage}
            style={styles.nextPage}
          />
        ) : null
      }
    />
  );
}

function PostSkeletons() {
  return (
    <Column>
      {[0, 1].map((index) => (
        <Card key={index}>
          <Skeleton width="55%" height={44} />
          <Skeleton height={190} />
          <Skeleton width="65%" height={44} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ nextPage: { marginTop: spacing.md } });
