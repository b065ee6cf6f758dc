import { create } from 'zustand';

import type { Sweet } from '@/lib/types';

export type CreatedSweet = Pick<Sweet, 'id' | 'defaultUnit'>;

/** Passes the result of the Add sweet route to the sweet picker that opened it. */
export const useCreatedSweet = create<{ sweet: CreatedSweet | null }>(() => ({ sweet: null }));
