import sum from 'lodash/sum';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordCounts } from '@/backup/file/format';
import type { ImportInput } from '@/backup/import/importBackup';
import type { ImportSummary, Rename } from '@/backup/import/types';
import { useFormatters } from '@/hooks/useFormatters';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Column } from '@/ui/Flex';
import { ListCard } from '@/ui/ListCard';
import { ListRow } from '@/ui/ListRow';

import { OutcomeCard } from './OutcomeCard';
import { formatRecordCounts, hasRecords } from './recordCounts';

const MAX_LISTED_RENAME_COUNT = 20;

function ChangeRow({ title, counts }: { title: string; counts: RecordCounts }): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const records = formatRecordCounts(t, counts);
  const total = formatCount(sum(Object.values(counts)));

  return (
    <Column accessible role="group" aria-label={`${title}: ${records || total}`}>
      <ListRow
        title={title}
        subtitle={records}
        trailing={<AppText variant="figureMedium">{total}</AppText>}
      />
    </Column>
  );
}

function RenamesCard({ renames }: { renames: Rename[] }): ReactNode {
  const { t } = useTranslation();
  const unlistedCount = renames.length - MAX_LISTED_RENAME_COUNT;

  return (
    <Card title={t('backup.summary.renamed', { count: renames.length })}>
      <AppText color="textSecondary">{t('backup.summary.renamedCause')}</AppText>
      <Column gap="sm">
        {renames.slice(0, MAX_LISTED_RENAME_COUNT).map(({ id, originalName, name }) => (
          <Fragment key={id}>
            <Divider />
            <AppText>{t('backup.summary.rename', { originalName, name })}</AppText>
          </Fragment>
        ))}
        {unlistedCount > 0 && (
          <AppText>{t('backup.summary.moreRenames', { count: unlistedCount })}</AppText>
        )}
      </Column>
    </Card>
  );
}

interface ImportResultProps {
  kind: ImportInput['kind'];
  summary: ImportSummary;
}

export function ImportResult({ kind, summary }: ImportResultProps): ReactNode {
  const { t } = useTranslation();
  const changes = hasRecords(summary.removed)
    ? (['added', 'updated', 'removed'] as const)
    : (['added', 'updated'] as const);

  return (
    <>
      <OutcomeCard tone="success" title={t(`backup.${kind}.done`)} message={t('backup.undoHint')} />
      <ListCard>
        {changes.map((change) => (
          <ChangeRow key={change} title={t(`backup.summary.${change}`)} counts={summary[change]} />
        ))}
      </ListCard>
      {summary.renames.length > 0 && <RenamesCard renames={summary.renames} />}
    </>
  );
}
