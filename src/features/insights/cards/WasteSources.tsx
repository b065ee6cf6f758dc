import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { borderWidths, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Column, Row } from '@/ui/Flex';
import { createStylesHook } from '@/ui/ThemeProvider';

interface WasteSourcesProps {
  sweetName: string;
  reasonName: string;
}

/** Names the top sweet and reason in the summary card, where their lists are off screen. */
export function WasteSources({ sweetName, reasonName }: WasteSourcesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sources = [
    { label: t('insights.summary.topSweet'), name: sweetName, align: 'left' },
    { label: t('insights.summary.topReason'), name: reasonName, align: 'right' },
  ] as const;

  return (
    <Row gap="md" align="flex-start" wrap style={styles.sources}>
      {sources.map(({ label, name, align }) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${name}`}
          flex={1}
          style={styles.source}
        >
          <AppText variant="overline" color="onPrimary" align={align}>
            {label}
          </AppText>
          <AppText variant="labelMedium" color="onPrimary" align={align}>
            {name}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, textScale }) => ({
  source: { minWidth: 100 * textScale },
  sources: {
    paddingTop: spacing.md,
    borderTopWidth: borderWidths.thin,
    borderColor: colors.onPrimary,
  },
}));
