import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';
import { AppPressable } from '@/ui/AppPressable';
import { AppText } from '@/ui/AppText';
import { Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';

const TITLE_ICONS = { month: ChevronDown, year: ChevronUp };

interface PeriodHeaderProps {
  period: keyof typeof TITLE_ICONS;
  title: string;
  hasNext: boolean;
  onStep: (step: -1 | 1) => void;
  onTitlePress: () => void;
}

/** The name of a month or a year, between the buttons for the previous and the next one. */
export function PeriodHeader({
  period,
  title,
  hasNext,
  onStep,
  onTitlePress,
}: PeriodHeaderProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Row gap="sm">
      <IconButton
        icon={ChevronLeft}
        label={t(`calendar.${period}.previous`)}
        haptic="selection"
        onPress={() => onStep(-1)}
      />
      <AppPressable
        label={t(`calendar.${period}.titleLabel`, { title })}
        onPress={onTitlePress}
        style={styles.title}
      >
        <AppText variant="titleSmall" align="center">
          {title}
        </AppText>
        <Icon icon={TITLE_ICONS[period]} size={18} />
      </AppPressable>
      <IconButton
        icon={ChevronRight}
        label={t(`calendar.${period}.next`)}
        haptic="selection"
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
