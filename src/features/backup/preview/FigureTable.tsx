import { Fragment, type ReactNode } from 'react';

import { maxTextScales, spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Column, Row } from '@/ui/Flex';
import { createStylesHook } from '@/ui/ThemeProvider';

const LABEL_WIDTH = 104;

interface FigureTableProps {
  headings: string[];
  /** Each row has one figure per heading. */
  rows: { label: string; figures: string[] }[];
}

export function FigureTable({ headings, rows }: FigureTableProps): ReactNode {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <Row aria-hidden gap="sm" align="flex-end">
        <Column style={styles.label} />
        {headings.map((heading) => (
          <AppText
            key={heading}
            isFixedSize
            variant="labelSmall"
            color="textSecondary"
            style={styles.cell}
          >
            {heading}
          </AppText>
        ))}
      </Row>
      {rows.map(({ label, figures }) => {
        const spokenFigures = figures.map((figure, index) => `${headings[index]} ${figure}`);
        return (
          <Fragment key={label}>
            <Divider />
            <Row
              accessible
              role="group"
              aria-label={`${label}: ${spokenFigures.join(', ')}`}
              gap="sm"
            >
              <AppText variant="labelMedium" style={styles.label}>
                {label}
              </AppText>
              {figures.map((figure, index) => (
                <AppText key={headings[index]} variant="figureSmall" style={styles.cell}>
                  {figure}
                </AppText>
              ))}
            </Row>
          </Fragment>
        );
      })}
    </Card>
  );
}

const useStyles = createStylesHook(({ textScale }) => ({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  label: { flexShrink: 0, width: LABEL_WIDTH * Math.min(textScale, maxTextScales.heading) },
  cell: { flexGrow: 1, flexBasis: 0, textAlign: 'right' },
}));
