import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ChartViewport } from '@/components/charts/ChartViewport';
import { Column, Row } from '@/ui/Flex';
import { screenContentStyles } from '@/ui/Screen';

interface PanesProps {
  /** The scroll view that holds the charts. */
  children: ReactNode;
  /** The content of a second pane, if the window has one. */
  sideContent: ReactNode;
}

/** One pane or two. The first stays mounted, so rotation keeps the selected day. */
export function Panes({ children, sideContent }: PanesProps): ReactNode {
  return (
    <Row flex={1} align="stretch">
      <Column flex={3}>
        <ChartViewport>{children}</ChartViewport>
      </Column>
      {sideContent && (
        <Column flex={2}>
          <ScrollView tabIndex={0} contentContainerStyle={screenContentStyles.rightPane}>
            {sideContent}
          </ScrollView>
        </Column>
      )}
    </Row>
  );
}
