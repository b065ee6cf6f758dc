import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormOverlay } from '@/components/FormSheet';
import { useWasteReasons } from '@/hooks/catalogQueries';
import { useDecimalSeparator } from '@/hooks/useDecimalSeparator';
import { useFormatters } from '@/hooks/useFormatters';
import { createId } from '@/lib/ids';
import { Card } from '@/ui/Card';
import { FieldError } from '@/ui/FieldError';

import { AddRowChips } from './AddRowChips';
import { WasteRow } from './WasteRow';
import { findExceededLimit } from '../model/formOutput';
import type { WasteFormValues } from '../model/formValues';
import { ReasonPicker } from '../pickers/ReasonPicker';

interface WasteCardProps {
  limitMessageKey: 'batchForm.wasteAboveProduced' | 'batchForm.wasteAboveRemaining';
  /** The number of waste rows that the batch has outside this form. */
  storedRowCount?: number;
}

export function WasteCard({ limitMessageKey, storedRowCount = 0 }: WasteCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatNameById } = useFormatters();
  const { showOverlay } = useFormOverlay();
  const separator = useDecimalSeparator();
  const { data: reasons = [] } = useWasteReasons();

  const { control, setValue } = useFormContext<WasteFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'waste' });
  const { unit, reasonIds, exceededLimit } = useWatch({
    control,
    compute: (values) => ({
      unit: values.unit,
      reasonIds: values.waste.map((row) => row.reasonId),
      exceededLimit: findExceededLimit(values, separator),
    }),
  });

  function addRow({ id }: { id: string }): void {
    append(
      { rowId: createId(), reasonId: id, quantity: '', note: '' },
      { focusName: `waste.${fields.length}.quantity` }
    );
  }

  return (
    <Card title={t('common.waste')}>
      {fields.map((field, index) => (
        <WasteRow
          key={field.id}
          index={index}
          reasonName={formatNameById(reasons, reasonIds[index] ?? field.reasonId)}
          unit={unit}
          isAboveLimit={exceededLimit !== null}
          onChangeReason={() =>
            showOverlay(
              <ReasonPicker onSelect={({ id }) => setValue(`waste.${index}.reasonId`, id)} />
            )
          }
          onRemove={() => remove(index)}
        />
      ))}
      {exceededLimit !== null && (
        <FieldError message={t(limitMessageKey, { amount: formatAmount(exceededLimit, unit) })} />
      )}
      <AddRowChips
        tone="waste"
        records={reasons}
        usedIds={reasonIds}
        rowCount={storedRowCount + fields.length}
        pickerLabel={t('batchForm.addReason')}
        onAdd={addRow}
        onOpenPicker={() => showOverlay(<ReasonPicker onSelect={addRow} />)}
      />
    </Card>
  );
}
