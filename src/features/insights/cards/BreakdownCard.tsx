import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';

interface BreakdownCardProps {
  title: string;
  /** Says which batches or what quantity the rows refer to. */
  caption?: string;
  /** Shown above the rows. */
  header?: ReactNode;
  /** Shown if there are no rows. */
  emptyMessage?: string;
  collapsedRowCount?: number;
  children: ReactNode[];
}

/** A card that shows its first rows, and the rest on request. */
export function BreakdownCard({
  title,
  caption,
  header,
  emptyMessage,
  collapsedRowCount = 5,
  children: rows,
}: BreakdownCardProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  // The toggle is as tall as a row, so it never replaces a single one.
  const isExpandable = rows.length > collapsedRowCount + 1;
  const toggleLabel = isExpanded
    ? t('insights.showFewer')
    : t('insights.showAll', { rowCount: rows.length });
  const accessory = caption !== undefined && (
    <AppText variant="bodySmall" color="textSecondary">
      {caption}
    </AppText>
  );

  return (
    <Card role="group" aria-label={title} title={title} accessory={accessory}>
      {header}
      {rows.length === 0 && emptyMessage !== undefined && (
        <AppText color="textSecondary">{emptyMessage}</AppText>
      )}
      {isExpandable && !isExpanded ? rows.slice(0, collapsedRowCount) : rows}
      {isExpandable && (
        <Chip
          label={toggleLabel}
          accessibilityLabel={`${toggleLabel}: ${title}`}
          aria-expanded={isExpanded}
          trailingIcon={isExpanded ? ChevronUp : ChevronDown}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
