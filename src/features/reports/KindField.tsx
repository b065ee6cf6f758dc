import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/ui/AppText';
import { Badge } from '@/ui/Badge';
import { Icon } from '@/ui/Icon';
import { ListCard } from '@/ui/ListCard';
import { ListRow } from '@/ui/ListRow';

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
              <ListRow
                key={option}
                role="radio"
                aria-checked={isSelected}
                label={`${title}, ${fileType}`}
                title={title}
                subtitle={t(`reports.kinds.${option}.description`)}
                leading={<Icon icon={isSelected ? CircleCheck : Circle} size={24} />}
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
