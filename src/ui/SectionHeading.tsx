import type { ReactNode } from 'react';

import { AppText } from './AppText';

export function SectionHeading({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="titleSmall" role="heading">
      {children}
    </AppText>
  );
}
