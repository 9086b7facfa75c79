import { use } from 'react';

import { ApiContext } from '@/services/api/ApiContext';
import type { ApiClient } from '@/services/api/client';

export function useApi(): ApiClient {
  const api = use(ApiContext);
  if (!api) throw new Error('useApi was called outside ApiContext');
  return api;
}
