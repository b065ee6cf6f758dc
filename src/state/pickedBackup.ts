import { create } from 'zustand';

import type { PickedDocument } from '@/services/types';

interface PickedBackup {
  file: PickedDocument | null;
  /** Tells two picks of the same file apart. */
  pickCount: number;
}

/**
 * Passes the picked file to the import route. The import deletes that file, so a route parameter,
 * which a link can set, must not name it.
 */
export const usePickedBackup = create<PickedBackup>(() => ({ file: null, pickCount: 0 }));
