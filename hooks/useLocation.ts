import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getDevicePosition, getIsLocationDenied } from '@/services/location';

const PERMISSION_KEY = ['location', 'isDenied'];

/** Checked again on return to the foreground, since the user may have been to Settings. */
export function useIsLocationDenied(): boolean {
  const { data } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: getIsLocationDenied,
    staleTime: 0,
    meta: { isPersisted: false },
  });
  return data ?? false;
}

/** Asks for the permission on mount. `data` is null when it is denied. */
export function useDevicePosition() {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['location', 'position'],
    queryFn: async () => {
      const position = await getDevicePosition();
      queryClient.setQueryData(PERMISSION_KEY, position === null);
      return position;
    },
    gcTime: 0,
    // Android's permission dialog changes the app state, so a refetch on focus would ask twice.
    refetchOnWindowFocus: false,
    meta: { isPersisted: false },
  });
}
