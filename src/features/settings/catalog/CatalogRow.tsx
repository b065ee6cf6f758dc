import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';
import { Badge } from '@/ui/Badge';
import { Chip } from '@/ui/Chip';
import { Column, Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { createStylesHook } from '@/ui/ThemeProvider';

import type { CatalogItem, CatalogKind } from './catalogKinds';
import { useArchiveToggle } from './useArchiveToggle';

interface CatalogRowProps {
  kind: CatalogKind;
  record: CatalogItem;
  onEdit: (recordId: string) => void;
}

export function CatalogRow({ kind, record, onEdit }: CatalogRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatName, formatUnit } = useFormatters();
  const toggleArchived = useArchiveToggle(kind, record);
  const styles = useStyles();
  const name = formatName(record);

  const trailing = !record.archived && (
    <>
      {record.defaultUnit && <Badge label={formatUnit(record.defaultUnit)} />}
      <Icon icon={Pencil} color="textSecondary" size={18} />
    </>
  );

  return (
    <Row wrap style={styles.row}>
      <Column flex={1} style={styles.name}>
        <ListRow
          title={name}
          accessibilityLabel={t('settings.catalog.edit', { name })}
          trailing={trailing}
          onPress={() => onEdit(record.id)}
        />
      </Column>
      {record.archived && (
        <Chip
          tone="primary"
          label={t('common.restore')}
          accessibilityLabel={t('common.archivedName.restore', { name })}
          onPress={toggleArchived}
          style={styles.restoreChip}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ textScale }) => ({
  row: { columnGap: spacing.md },
  name: { minWidth: 120 * textScale },
  restoreChip: { marginVertical: spacing.sm },
}));
