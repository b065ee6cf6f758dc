import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AddSweetButton } from '@/components/AddSweetButton';
import { usePickBackupFile } from '@/hooks/usePickBackupFile';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/Flex';
import { Notice } from '@/ui/Notice';
import { screenContentStyles } from '@/ui/Screen';
import { useLayout } from '@/ui/useLayout';

import { DraftNotices } from './DraftNotices';
import { LanguagePicker } from './LanguagePicker';

/** The Dashboard while the catalog is empty. */
export function FirstLaunch(): ReactNode {
  const { t } = useTranslation();
  const { hasTwoPanes, isTablet } = useLayout();
  const pickBackupFile = usePickBackupFile();
  const languagePicker = (
    <Column align="center">
      <LanguagePicker />
    </Column>
  );

  return (
    <ScrollView
      contentContainerStyle={[screenContentStyles.singlePane, isTablet && styles.centered]}
    >
      <Column gap="lg" style={[styles.content, hasTwoPanes && styles.sideBySide]}>
        {!hasTwoPanes && languagePicker}
        <Card variant="tinted" style={hasTwoPanes && styles.mainPane}>
          <EmptyState title={t('dashboard.noBatches')} message={t('dashboard.firstLaunchMessage')}>
            <AddSweetButton />
            <Button
              variant="secondary"
              label={t('backup.restoreBackup')}
              onPress={pickBackupFile}
            />
          </EmptyState>
        </Card>
        <Column gap="lg" style={hasTwoPanes && styles.sidePane}>
          <DraftNotices />
          <Notice
            icon={ShieldCheck}
            title={t('common.privacy.title')}
            message={t('common.privacy.message')}
          />
          {hasTwoPanes && languagePicker}
        </Column>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  content: { alignSelf: 'center', width: '100%', maxWidth: 520 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', maxWidth: 860 },
  mainPane: { flex: 3 },
  sidePane: { flex: 2 },
});
