import Tags from 'lucide-react-native/icons/tags';
import Target from 'lucide-react-native/icons/target';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIngredients, useWasteReasons } from '@/hooks/catalogQueries';
import { useFormatters } from '@/hooks/useFormatters';
import type { CatalogRecord } from '@/lib/types';
import { useWasteTarget } from '@/state/preferences';
import { ListCard } from '@/ui/ListCard';

import { LinkRow } from './LinkRow';
import { SettingsSection } from './SettingsSection';

export function KitchenSection(): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatPercent } = useFormatters();
  const { data: ingredients } = useIngredients();
  const { data: reasons } = useWasteReasons();
  const wasteTarget = useWasteTarget();

  function formatActiveCount(records: CatalogRecord[]): string {
    return formatCount(records.filter((record) => !record.archived).length);
  }

  return (
    <SettingsSection title={t('settings.sections.kitchen')}>
      <ListCard>
        <LinkRow
          icon={Wheat}
          title={t('common.ingredients')}
          value={ingredients && formatActiveCount(ingredients)}
          href="/settings/ingredients"
        />
        <LinkRow
          icon={Tags}
          title={t('common.wasteReasons')}
          value={reasons && formatActiveCount(reasons)}
          href="/settings/waste-reasons"
        />
        <LinkRow
          icon={Target}
          title={t('settings.wasteTarget.title')}
          value={wasteTarget === null ? t('settings.notSet') : formatPercent(wasteTarget)}
          href="/settings/waste-target"
        />
      </ListCard>
    </SettingsSection>
  );
}
