import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDecimalSeparator } from '@/hooks/useDecimalSeparator';
import { useWasteTarget } from '@/state/preferences';

import { PreferenceForm } from './PreferenceForm';
import { createWasteTargetSchema, formatWasteTargetInput, parseWasteTarget } from './wasteTarget';

export function WasteTargetScreen(): ReactNode {
  const { t } = useTranslation();
  const separator = useDecimalSeparator();
  const wasteTarget = useWasteTarget();

  return (
    <PreferenceForm
      preferenceKey="wasteTarget"
      initialText={wasteTarget === null ? '' : formatWasteTargetInput(wasteTarget, separator)}
      schema={createWasteTargetSchema(t, separator)}
      parseText={(text) => parseWasteTarget(text, separator)}
      isRemovable={wasteTarget !== null}
      inputProps={{
        variant: 'figureMedium',
        suffix: '%',
        keyboardType: 'decimal-pad',
        autoFocus: true,
        selectTextOnFocus: true,
      }}
    />
  );
}
