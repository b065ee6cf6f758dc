import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCloseRoute } from '@/hooks/useCloseRoute';
import { useSavePreferences } from '@/hooks/useSavePreferences';
import { useServices } from '@/hooks/useServices';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/translations';
import { resolveLanguage } from '@/lib/locale';
import { usePreferences } from '@/state/preferences';
import { ListCard } from '@/ui/ListCard';
import { RadioRow } from '@/ui/RadioRow';
import { Sheet } from '@/ui/sheet/Sheet';
import { SheetScrollView } from '@/ui/sheet/SheetScrollView';

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useServices();
  const selectedLanguage = usePreferences((preferences) => preferences.language);
  const closeRoute = useCloseRoute();
  const saveMutation = useSavePreferences(closeRoute);

  const options = [
    {
      language: null,
      title: t('settings.deviceLanguage'),
      subtitle: LANGUAGE_NAMES[resolveLanguage(null, locale)],
    },
    ...LANGUAGES.map((language) => ({ language, title: LANGUAGE_NAMES[language] })),
  ];

  return (
    <Sheet width="small" title={t('common.language')} onClose={closeRoute}>
      <SheetScrollView>
        <View role="radiogroup" aria-label={t('common.language')}>
          <ListCard>
            {options.map(({ language, ...texts }) => (
              <RadioRow
                key={String(language)}
                isSelected={language === selectedLanguage}
                onPress={() => saveMutation.mutate({ language })}
                {...texts}
              />
            ))}
          </ListCard>
        </View>
      </SheetScrollView>
    </Sheet>
  );
}
