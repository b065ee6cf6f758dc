import Hand from 'lucide-react-native/icons/hand';
import Languages from 'lucide-react-native/icons/languages';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { useSavePreferences } from '@/hooks/useSavePreferences';
import { LANGUAGE_NAMES } from '@/i18n/translations';
import { usePreferences } from '@/state/preferences';
import { ChipGroup } from '@/ui/ChipGroup';
import { ListCard } from '@/ui/ListCard';
import { SwitchRow } from '@/ui/SwitchRow';

import { LinkRow } from './LinkRow';
import { SettingsSection } from './SettingsSection';

const THEMES = ['light', 'dark', 'auto'] as const;

export function DisplaySection(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const preferences = usePreferences();
  const saveMutation = useSavePreferences();

  return (
    <SettingsSection title={t('settings.sections.display')}>
      <ChipGroup
        fill
        label={t('settings.theme.title')}
        options={THEMES}
        value={preferences.theme}
        formatOption={(theme) => t(`settings.theme.${theme}`)}
        onChange={(theme) => saveMutation.mutate({ theme })}
      />
      <ListCard>
        <LinkRow
          icon={Languages}
          title={t('common.language')}
          value={LANGUAGE_NAMES[language]}
          href="/settings/language"
        />
        <SwitchRow
          icon={Hand}
          title={t('settings.largeControls.title')}
          subtitle={t('settings.largeControls.description')}
          isChecked={preferences.largeControls}
          onChange={(largeControls) => saveMutation.mutate({ largeControls })}
        />
        <SwitchRow
          icon={Vibrate}
          title={t('settings.haptics.title')}
          subtitle={t('settings.haptics.description')}
          isChecked={preferences.haptics}
          onChange={(haptics) => saveMutation.mutate({ haptics })}
        />
      </ListCard>
    </SettingsSection>
  );
}
