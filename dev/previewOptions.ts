import type { Preferences } from '@/lib/preferences';

import type { DatasetName } from './sample/datasets';

/** Options that a browser test sets on `globalThis` before the preview starts. */
export interface PreviewOptions {
  dataset?: DatasetName;
  /** Added to the preferences of `dataset`. */
  preferences?: Partial<Preferences>;
  /** The system font scale to simulate. */
  fontScale?: number;
  /** A failure to simulate. It is read on each call, so it can change while the preview runs. */
  fault?:
    | 'openFails'
    | 'readsFail'
    | 'readsHang'
    | 'writesFail'
    | 'writesHang'
    | 'photosDenied'
    | 'sharingUnavailable';
}

declare global {
  var previewOptions: PreviewOptions | undefined;
}
