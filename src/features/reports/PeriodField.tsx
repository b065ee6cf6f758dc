import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeRow } from '@/components/DateTimeRow';
import { toLocalDate } from '@/lib/dates';
import type { LocalDate } from '@/lib/types';
import { AppText } from '@/ui/AppText';
import { ChipGroup } from '@/ui/ChipGroup';
import { FieldError } from '@/ui/FieldError';
import { ListCard } from '@/ui/ListCard';

import { isRangeReversed, type Period, PERIOD_NAMES, resolveRange } from './reportRange';

const RANGE_KEYS = ['startDate', 'endDate'] as const;

interface PeriodFieldProps {
  period: Period;
  today: LocalDate;
  onChange: (period: Period) => void;
}

export function PeriodField({ period, today, onChange }: PeriodFieldProps): ReactNode {
  const { t } = useTranslation();
  const range = resolveRange(period, today);

  return (
    <>
      <AppText role="heading" variant="overline" color="textSecondary">
        {t('reports.dates')}
      </AppText>
      <ChipGroup
        fill
        label={t('reports.dates')}
        options={PERIOD_NAMES}
        value={period.name}
        formatOption={(name) => t(`reports.periods.${name}`)}
        onChange={(name) => onChange(name === 'custom' ? { name, range } : { name })}
      />
      <ListCard>
        {RANGE_KEYS.map((key) => (
          <DateTimeRow
            key={key}
            mode="date"
            label={t(`reports.${key}`)}
            value={parseISO(range[key])}
            maximumDate={endOfDay(parseISO(today))}
            onChange={(date) =>
              onChange({ name: 'custom', range: { ...range, [key]: toLocalDate(date) } })
            }
          />
        ))}
      </ListCard>
      <FieldError message={isRangeReversed(range) ? t('reports.reversedRange') : undefined} />
    </>
  );
}
