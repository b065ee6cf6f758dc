import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { MAX_BATCH_ROW_COUNT } from '@/lib/limits';
import type { CatalogRecord } from '@/lib/types';
import { AppText } from '@/ui/AppText';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/Flex';

const MAX_CHIP_COUNT = 6;

interface AddRowChipsProps<Item> {
  /** In order of preference. Archived records and those in `usedIds` get no chip. */
  records: Item[];
  usedIds: string[];
  rowCount: number;
  tone: 'neutral' | 'waste';
  pickerLabel: string;
  onAdd: (record: Item) => void;
  onOpenPicker: () => void;
}

/** Chips that add a row in one tap, and one that opens the picker of all records. */
export function AddRowChips<Item extends CatalogRecord>({
  records,
  usedIds,
  rowCount,
  tone,
  pickerLabel,
  onAdd,
  onOpenPicker,
}: AddRowChipsProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatters();

  if (rowCount >= MAX_BATCH_ROW_COUNT) {
    return (
      <AppText color="textSecondary">
        {t('batchForm.rowLimit', { limit: MAX_BATCH_ROW_COUNT })}
      </AppText>
    );
  }

  const suggestions = records
    .filter(({ id, archived }) => !archived && !usedIds.includes(id))
    .slice(0, MAX_CHIP_COUNT);

  return (
    <Row gap="sm" wrap>
      {suggestions.map((record) => (
        <Chip
          key={record.id}
          tone={tone}
          icon={Plus}
          label={formatName(record)}
          accessibilityLabel={t('batchForm.addRow', { name: formatName(record) })}
          onPress={() => onAdd(record)}
        />
      ))}
      <Chip icon={Plus} label={pickerLabel} onPress={onOpenPicker} />
    </Row>
  );
}
