import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/ui/AppText';
import { Row } from '@/ui/Flex';

export function LegendItem({ label, swatch }: { label: string; swatch: ReactNode }): ReactNode {
  return (
    <Row gap="xs">
      <View aria-hidden>{swatch}</View>
      <AppText variant="bodySmall" color="textSecondary">
        {label}
      </AppText>
    </Row>
  );
}
