import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/ui/AppText';
import { Badge } from '@/ui/Badge';
import { ListCard } from '@/ui/ListCard';
import { RadioRow } from '@/ui/RadioRow';

import { getFileType, type ReportKind } from './writeReportFile';

const REPORT_KINDS: ReportKind[] = ['register', 'batches', 'waste', 'ingredients'];

interface KindFieldProps {
  kind: ReportKind;
  onChange: (kind: ReportKind) => void;
}

export function KindField({ kind, onChange }: KindFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <AppText role="heading" variant="overline" color="textSecondary">
        {t('reports.file')}
      </AppText>
      <View role="radiogroup" aria-label={t('reports.file')}>
        <ListCard>
          {REPORT_KINDS.map((option) => {
            const isSelected = option === kind;
            const title = t(`reports.kinds.${option}.title`);
            const fileType = getFileType(option).toUpperCase();
            return (
              <RadioRow
                key={option}
                isSelected={isSelected}
                accessibilityLabel={`${title}, ${fileType}`}
                title={title}
                subtitle={t(`reports.kinds.${option}.description`)}

                trailing={<Badge label={fileType} tone={isSelected ? 'primary' : 'neutral'} />}
                onPress={() => onChange(option)}
              />
            );
          })}
        </ListCard>
      </View>
    </>
  );
}
