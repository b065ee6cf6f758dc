import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { FormattersContext } from '@/hooks/useFormatters';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import { createI18n } from '@/i18n';
import { createFormatters } from '@/lib/formatters';
import { useCurrency } from '@/state/preferences';

export function LocalizationProvider({ children }: { children: ReactNode }): ReactNode {
  const { locale } = useServices();
  const language = useLanguage();
  const currency = useCurrency();

  const formatters = useMemo(
    () => createFormatters(language, locale, currency),
    [language, locale, currency]
  );
  const i18n = useMemo(() => createI18n(language, formatters.formatCount), [language, formatters]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
