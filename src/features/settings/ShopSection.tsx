import Banknote from 'lucide-react-native/icons/banknote';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_CURRENCY } from '@/lib/preferences';
import { usePreferences } from '@/state/preferences';
import { ListCard } from '@/ui/ListCard';

import { LinkRow } from './LinkRow';
import { SettingsSection } from './SettingsSection';

export function ShopSection(): ReactNode {
  const { t } = useTranslation();
  const { shopName, currency } = usePreferences();

  return (
    <SettingsSection title={t('settings.sections.shop')}>
      <ListCard>
        <LinkRow
          icon={Store}
          title={t('settings.shopName.title')}
          value={shopName ?? t('settings.notSet')}
          href="/settings/shop-name"
        />
        <LinkRow
          icon={Banknote}
          title={t('settings.currency.title')}
          value={currency ?? DEFAULT_CURRENCY}
          href="/settings/currency"
        />
      </ListCard>
    </SettingsSection>
  );
}
