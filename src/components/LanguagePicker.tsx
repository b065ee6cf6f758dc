import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { useSavePreferences } from '@/hooks/useSavePreferences';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/catalogs';
import { ChipGroup } from '@/ui/ChipGroup';

export function LanguagePicker({ fill }: { fill?: boolean }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const savePreferences = useSavePreferences();

  return (
    <ChipGroup
      fill={fill}
      label={t('common.language')}
      options={LANGUAGES}
      value={language}
      formatOption={(option) => LANGUAGE_NAMES[option]}
      onChange={(option) => savePreferences.mutate({ language: option })}
    />
  );
}
