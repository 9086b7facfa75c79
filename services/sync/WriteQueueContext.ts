import { createContext } from 'react';

import type { WriteQueue } from './WriteQueue';

export const WriteQueueContext = createContext<WriteQueue | null>(null);
