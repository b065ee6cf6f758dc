import { parseISO } from 'date-fns/parseISO';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import ImageOff from 'lucide-react-native/icons/image-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportInput } from '@/backup/import/importBackup';
import { useFormatters } from '@/hooks/useFormatters';
import { getWrittenDate, toLocalDateTime } from '@/lib/dates';
import { Columns } from '@/ui/Columns';
import { Column } from '@/ui/Flex';
import { Notice } from '@/ui/Notice';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useLayout } from '@/ui/useLayout';

import type { ModeChoice } from '../useImport';
import { ComparisonTable } from './ComparisonTable';
import { ModeOption } from './ModeOption';
import { UndoHint } from './UndoHint';

const INPUT_OPTIONS = {
  file: { icon: FileText, modes: ['merge', 'replace'] },
  snapshot: { icon: Undo2, modes: ['replace'] },
} as const;

interface PreviewContentProps {
  input: ImportInput;
  choice: ModeChoice;
}

function SourceDetails({ input, choice: { preview } }: PreviewContentProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const createdAt = toLocalDateTime(parseISO(preview.createdAt));

  return (
    <>
      <Notice
        icon={INPUT_OPTIONS[input.kind].icon}
        title={input.kind === 'file' ? input.file.name : t('backup.snapshot.name')}
        message={t(`backup.${input.kind}.createdAt`, {
          date: formatDate(getWrittenDate(createdAt), 'dayMonthYear'),
          time: formatTime(createdAt),
        })}
      />
      <ComparisonTable sourceHeading={t(`backup.${input.kind}.heading`)} preview={preview} />
      {preview.futureBatchCount > 0 && (
        <Notice
          icon={CalendarClock}
          title={t('backup.preview.futureBatches', { count: preview.futureBatchCount })}
          message={t('backup.preview.futureBatchesMessage')}
        />
      )}
      {preview.damagedPhotoCount > 0 && (
        <Notice
          icon={ImageOff}
          title={t('backup.preview.damagedPhotos', { count: preview.damagedPhotoCount })}
          message={t('backup.preview.damagedPhotosMessage', { count: preview.damagedPhotoCount })}
        />
      )}
    </>
  );
}

export function PreviewContent({ input, choice }: PreviewContentProps): ReactNode {
  const { t } = useTranslation();
  const { hasTwoPanes } = useLayout();
  useAnnouncement(t('backup.preview.title'));

  return (
    <Columns
      isSideBySide={hasTwoPanes}
      first={<SourceDetails input={input} choice={choice} />}
      second={
        <>
          <Column role="radiogroup" aria-label={t('backup.preview.title')} gap="md">
            {INPUT_OPTIONS[input.kind].modes.map((mode) => (
              <ModeOption key={mode} mode={mode} choice={choice} />
            ))}
          </Column>
          <UndoHint input={input} />
        </>
      }
    />
  );
}
