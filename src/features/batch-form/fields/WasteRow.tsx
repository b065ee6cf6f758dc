import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';
import type { BatchUnit } from '@/lib/units';
import { Column } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';

import { AmountRow } from './AmountRow';
import type { WasteFormValues } from '../model/formValues';

interface WasteRowProps {
  index: number;
  reasonName: string;
  unit: BatchUnit;
  isAboveLimit: boolean;
  onChangeReason: () => void;
  onRemove: () => void;
}

export function WasteRow({
  index,
  reasonName: name,
  unit,
  isAboveLimit,
  onChangeReason,
  onRemove,
}: WasteRowProps): ReactNode {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<WasteFormValues>();
  const [hasInitialNote] = useState(() => Boolean(getValues(`waste.${index}.note`)));
  const [isNoteRequested, setIsNoteRequested] = useState(false);
  const isNoteVisible = hasInitialNote || isNoteRequested;

  return (
    <Column gap="sm">
      <AmountRow
        title={name}
        placeholder={t('batchForm.chooseReason')}
        amount={{
          name: `waste.${index}.quantity`,
          label: t('batchForm.wasteAmount', { name }),
          unit,
        }}
        isInvalid={isAboveLimit}
        accessory={
          !isNoteVisible && (
            <IconButton
              variant="plain"
              icon={MessageSquarePlus}
              label={t('batchForm.addWasteNote', { name })}
              onPress={() => setIsNoteRequested(true)}
            />
          )
        }
        onChangeRecord={onChangeReason}
        onRemove={onRemove}
      />
      {isNoteVisible && (
        <FormTextField
          control={control}
          name={`waste.${index}.note`}
          label={t('batchForm.wasteNote', { name })}
          placeholder={t('batchForm.wasteNotePlaceholder')}
          isLabelHidden
          autoFocus={isNoteRequested}
        />
      )}
    </Column>
  );
}
