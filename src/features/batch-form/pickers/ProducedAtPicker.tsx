import { startOfMinute } from 'date-fns/startOfMinute';
import { type ReactNode, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeRow } from '@/components/DateTimeRow';
import {
  addDaysToDate,
  combineDateAndTime,
  getWrittenDate,
  parseWrittenDateTime,
  toLocalDate,
  toLocalDateTime,
} from '@/lib/dates';
import type { LocalDate, LocalDateTime } from '@/lib/types';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { FieldError } from '@/ui/FieldError';
import { Row } from '@/ui/Flex';
import { ListCard } from '@/ui/ListCard';
import { Sheet } from '@/ui/sheet/Sheet';
import { SheetScrollView } from '@/ui/sheet/SheetScrollView';

import type { BatchFormValues } from '../model/formValues';

export function ProducedAtPicker({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<BatchFormValues>();
  const { errors } = useFormState({ control, name: 'producedAt' });
  const producedAt = useWatch({ control, name: 'producedAt' });
  const [openedAt] = useState(() => new Date());

  const dateTime = producedAt ?? toLocalDateTime(openedAt);
  const pickerValue = parseWrittenDateTime(dateTime);
  const yesterday = addDaysToDate(toLocalDate(openedAt), -1);

  function changeProducedAt(value: LocalDateTime | null): void {
    setValue('isDateChosen', value !== null);
    setValue('producedAt', value, { shouldValidate: true });
  }

  function changeDate(date: LocalDate): void {
    changeProducedAt(combineDateAndTime(date, dateTime));
  }

  function changeTime(time: Date): void {
    changeProducedAt(
      combineDateAndTime(getWrittenDate(dateTime), toLocalDateTime(startOfMinute(time)))
    );
  }

  return (
    <Sheet
      width="small"
      title={t('batchForm.dateAndTime')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <SheetScrollView>
        <Row gap="sm" wrap>
          <Chip
            label={t('batchForm.now')}
            tone={producedAt === null ? 'selected' : 'neutral'}
            onPress={() => changeProducedAt(null)}
          />
          <Chip
            label={t('batchForm.yesterday')}
            tone={getWrittenDate(dateTime) === yesterday ? 'selected' : 'neutral'}
            onPress={() => changeDate(yesterday)}
          />
        </Row>
        <ListCard>
          <DateTimeRow
            mode="date"
            label={t('common.date')}
            value={pickerValue}
            maximumDate={openedAt}
            onChange={(date) => changeDate(toLocalDate(date))}
          />
          <DateTimeRow
            mode="time"
            label={t('common.time')}
            value={pickerValue}
            onChange={changeTime}
          />
        </ListCard>
        <FieldError message={errors.producedAt?.message} />
      </SheetScrollView>
    </Sheet>
  );
}
