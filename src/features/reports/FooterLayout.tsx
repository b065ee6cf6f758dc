import type { ReactNode } from 'react';

import { Column, Row } from '@/ui/Flex';
import { useLayout } from '@/ui/useLayout';

interface FooterLayoutProps {
  action: ReactNode;
  /** The status, above the action or beside it. */
  children: ReactNode;
}

export function FooterLayout({ action, children }: FooterLayoutProps): ReactNode {
  const { hasTwoPanes } = useLayout();

  return hasTwoPanes ? (
    <Row gap="lg">
      <Column flex={2}>{children}</Column>
      <Column flex={1}>{action}</Column>
    </Row>
  ) : (
    <Column gap="md">
      {children}
      {action}
    </Column>
  );
}
