import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { useSavePreferences } from '@/hooks/useSavePreferences';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/translations';
import { ChipGroup } from '@/ui/ChipGroup';

export function LanguagePicker(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const saveMutation = useSavePreferences();

  return (
    <ChipGroup
      label={t('common.language')}
      options={LANGUAGES}
      value={language}
      formatOption={(option) => LANGUAGE_NAMES[option]}
      onChange={(option) => saveMutation.mutate({ language: option })}
    />
  );
}
