import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createTextSchema } from '@/lib/fieldSchemas';
import { MAX_NAME_LENGTH } from '@/lib/limits';
import { cleanName } from '@/lib/text';
import { usePreferences } from '@/state/preferences';

import { PreferenceForm } from './PreferenceForm';

export function ShopNameScreen(): ReactNode {
  const { t } = useTranslation();
  const shopName = usePreferences((preferences) => preferences.shopName);

  return (
    <PreferenceForm
      preferenceKey="shopName"
      initialText={shopName ?? ''}
      schema={createTextSchema(t, MAX_NAME_LENGTH).transform(cleanName)}
      parseText={cleanName}
      isRemovable={shopName !== null}
      inputProps={{ autoCapitalize: 'words', autoFocus: true }}
    />
  );
}
