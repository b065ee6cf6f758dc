import type { Language } from '@/i18n/translations';
import { resolveLanguage } from '@/lib/locale';
import { usePreferences } from '@/state/preferences';

import { useServices } from './useServices';

export function useLanguage(): Language {
  const { locale } = useServices();
  return usePreferences(({ language }) => resolveLanguage(language, locale));
}
