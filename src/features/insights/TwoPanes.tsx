import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Column, Row } from '@/ui/Flex';
import { screenContentStyles } from '@/ui/Screen';

interface TwoPanesProps {
  /** The cards of the left pane. */
  overview: ReactNode;
  /** The scroll view of the right pane. */
  children: ReactNode;
}

export function TwoPanes({ overview, children }: TwoPanesProps): ReactNode {
  return (
    <Row flex={1} align="stretch">
      <Column flex={3}>
        <ScrollView contentContainerStyle={screenContentStyles.leftPane}>
          <Column gap="md">{overview}</Column>
        </ScrollView>
      </Column>
      <Column flex={2}>{children}</Column>
    </Row>
  );
}
