import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type DeletedDraft, deleteDraftWithPhoto, restoreDraftWithPhoto } from '@/db/draftPhotos';
import { type Draft, listDrafts } from '@/db/drafts';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { DRAFTS_QUERY_KEY } from '@/hooks/useFormDraft';
import { useServices } from '@/hooks/useServices';
import { getWrittenDate } from '@/lib/dates';
import { useOpenDrafts } from '@/state/openDrafts';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { showToast } from '@/ui/toast';

import { usePendingPhotoRecovery } from './usePendingPhotoRecovery';

/** An edit route restores the draft of its id, also if that record has not been saved yet. */
const FORM_ROUTES = { batch: '/batch/[id]/edit', sweet: '/sweet/[id]' } as const;

function DraftNotice({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { files } = useServices();
  const restoreMutation = useDatabaseMutation((database, deletedDraft: DeletedDraft) =>
    restoreDraftWithPhoto(database, files, deletedDraft)
  );
  const discardMutation = useDatabaseMutation(
    (database, recordId: string) => deleteDraftWithPhoto(database, files, recordId),
    {
      onSuccess: (deletedDraft) =>
        showToast(t('dashboard.draft.discarded'), {
          action: { label: t('common.undo'), onPress: () => restoreMutation.mutate(deletedDraft) },
        }),
    }
  );

  const editedAt = `${formatDate(getWrittenDate(draft.editedAt), 'dayMonth')}, ${formatTime(draft.editedAt)}`;

  return (
    <Notice
      icon={PencilLine}
      title={t(`dashboard.draft.${draft.kind}`)}
      message={draft.title ? `${draft.title} · ${editedAt}` : editedAt}
    >
      <Button
        grow
        variant="secondary"
        size="small"
        label={t('common.discard')}
        onPress={() => discardMutation.mutate(draft.recordId)}
      />
      <Button
        grow
        size="small"
        label={t('dashboard.draft.continue')}
        onPress={() =>
          router.navigate({ pathname: FORM_ROUTES[draft.kind], params: { id: draft.recordId } })
        }
      />
    </Notice>
  );
}

/** Renders a notice for each stored draft whose form is not open. */
export function DraftNotices(): ReactNode {
  const { data: drafts = [] } = useDatabaseQuery(DRAFTS_QUERY_KEY, listDrafts);
  const openRecordIds = useOpenDrafts(({ recordIds }) => recordIds);
  const { isRecovering } = usePendingPhotoRecovery();

  // A draft that opens before the recovery ends would lack its photo.
  if (isRecovering) {
    return null;
  }
  return drafts
    .filter((draft) => !openRecordIds.includes(draft.recordId))
    .map((draft) => <DraftNotice key={draft.recordId} draft={draft} />);
}
