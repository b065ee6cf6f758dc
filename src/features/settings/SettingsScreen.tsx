import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseRoute } from '@/hooks/useCloseRoute';
import { AppText } from '@/ui/AppText';
import { Columns } from '@/ui/Columns';
import { Sheet } from '@/ui/sheet/Sheet';
import { SheetScrollView } from '@/ui/sheet/SheetScrollView';
import { useLayout } from '@/ui/useLayout';

import { DisplaySection } from './DisplaySection';
import { KitchenSection } from './KitchenSection';
import { ShopSection } from './ShopSection';

/** The route supplies `backupSection`, because one feature never imports another. */
export function SettingsScreen({ backupSection }: { backupSection: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { hasTwoPanes } = useLayout();
  const closeRoute = useCloseRoute();

  return (
    <Sheet
      width={hasTwoPanes ? 'large' : 'medium'}
      title={t('common.settings')}
      onClose={closeRoute}
    >
      <SheetScrollView>
        <Columns
          isSideBySide={hasTwoPanes}
          first={
            <>
              {backupSection}
              <KitchenSection />
            </>
          }
          second={
            <>
              <DisplaySection />
              <ShopSection />
            </>
          }
        />
        <AppText variant="bodySmall" color="textSecondary" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </SheetScrollView>
    </Sheet>
  );
}
