import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormOverlay } from '@/components/FormSheet';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useFormatters } from '@/hooks/useFormatters';
import { getWrittenDate } from '@/lib/dates';
import type { LocalDateTime } from '@/lib/types';
import { Chip } from '@/ui/Chip';

import type { BatchFormValues } from '../model/formValues';
import { ProducedAtPicker } from '../pickers/ProducedAtPicker';

export function ProducedAtChip(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { showOverlay, closeOverlay } = useFormOverlay();
  const { control } = useFormContext<BatchFormValues>();
  const producedAt = useWatch({ control, name: 'producedAt' });
  const today = useCurrentDate();

  function formatProducedAt(dateTime: LocalDateTime): string {
    const date = getWrittenDate(dateTime);
    return date === today
      ? formatTime(dateTime)
      : `${formatDate(date, 'dayMonthYear')}, ${formatTime(dateTime)}`;
  }

  const label = producedAt === null ? t('batchForm.now') : formatProducedAt(producedAt);

  return (
    <Chip
      icon={Clock}
      tone={producedAt === null ? 'neutral' : 'primary'}
      label={label}
      accessibilityLabel={`${t('batchForm.dateAndTime')}: ${label}`}
      onPress={() => showOverlay(<ProducedAtPicker onClose={closeOverlay} />)}
    />
  );
}
