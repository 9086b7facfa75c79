import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAnglerList } from '@/hooks/social/useAnglers';

import { AnglerRow } from './AnglerRow';

export function EmptyFeed() {
  const suggestions = useAnglerList('suggested').data ?? [];

  return (
    <Column>
      <EmptyState
        icon="account-group-outline"
        title="No catches yet"
        message="Follow anglers to see the fish they share. Their spots stay private, and so do yours."
        action={{ label: 'Find anglers', onPress: () => router.push('/anglers') }}
      />
      {suggestions.length > 0 && (
        <>
          <SectionHeader title="On your waters" />
          <ListGroup>
            {suggestions.map((suggestion) => (
              <AnglerRow key={suggestion.angler.id} {...suggestion} />
            ))}
          </ListGroup>
        </>
      )}
    </Column>
  );
}
