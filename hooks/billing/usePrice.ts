import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/services/adapters/AdaptersContext';

/** The store's yearly price. It is never saved, because a saved price may not be the one charged. */
export function usePrice() {
  const { billing } = useAdapters();
  return useQuery({
    queryKey: ['billing', 'price'],
    queryFn: () => billing.getPrice(),
    meta: { isPersisted: false },
  });
}
