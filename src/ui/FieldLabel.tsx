import type { ReactNode } from 'react';

import { AppText } from './AppText';

/** The visible label of a control that has the same accessibility label. */
export function FieldLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="overline" color="textSecondary" aria-hidden>
      {children}
    </AppText>
  );
}
