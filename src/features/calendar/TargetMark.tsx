import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { Permille } from '@/lib/types';
import { AppText } from '@/ui/AppText';
import { Row } from '@/ui/Flex';
import { useTheme } from '@/ui/ThemeProvider';
import { useLayout } from '@/ui/useLayout';

/** The sizes ignore large controls, because a cell's width does too. */
const MARK_SIZES = { phone: 17, tablet: 22 };

/** The warning sign of a day on which the waste of any unit is above the target. */
export function TargetMark({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  const { isTablet } = useLayout();

  return (
    <View aria-hidden style={style}>
      <TriangleAlert
        size={isTablet ? MARK_SIZES.tablet : MARK_SIZES.phone}
        color={colors.onWasteContainer}
        fill={colors.wasteContainer}
        strokeWidth={2.4}
      />
    </View>
  );
}

export function TargetLegend({ wasteTarget }: { wasteTarget: Permille }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();

  return (
    <Row gap="sm" style={{ flexShrink: 1 }}>
      <TargetMark />
      <AppText variant="bodySmall" color="textSecondary">
        {t('calendar.targetLegend', { percent: formatPercent(wasteTarget) })}
      </AppText>
    </Row>
  );
}
