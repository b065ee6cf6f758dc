import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddSweetButton } from '@/components/AddSweetButton';
import { spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { useLayout } from '@/ui/useLayout';

interface SweetCatalogEmptyStateProps {
  searchName: string;
  showsArchived: boolean;
  /** The number of sweets that match the search and that the archived toggle hides. */
  hiddenCount: number;
  onToggleArchived: () => void;
}

export function SweetCatalogEmptyState({
  searchName,
  showsArchived,
  hiddenCount,
  onToggleArchived,
}: SweetCatalogEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const filter = showsArchived ? 'archived' : 'active';
  const cause = searchName === '' ? filter : 'search';

  return (
    <Card
      variant={cause === 'active' ? 'tinted' : 'outlined'}
      style={[styles.card, isTablet && styles.tabletCard]}
    >
      <EmptyState
        size={cause === 'active' ? 'large' : 'small'}
        title={t(`sweets.empty.${cause}.title`)}
        message={t(`sweets.empty.${cause}.message`)}
      >
        {!showsArchived && <AddSweetButton name={searchName} />}
        {hiddenCount > 0 && (
          <Button
            variant="secondary"
            label={t(`sweets.empty.${filter}.showHidden`, { count: hiddenCount })}
            onPress={onToggleArchived}
          />
        )}
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', width: '100%', maxWidth: 520 },
  tabletCard: { marginTop: spacing.xxxl },
});
