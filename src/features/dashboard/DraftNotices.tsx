import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteDraft, type Draft, listDrafts, saveDraft } from '@/db/drafts';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { DRAFTS_QUERY_KEY } from '@/hooks/useFormDraft';
import { getWrittenDate } from '@/lib/dates';
import { useOpenDrafts } from '@/state/openDrafts';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { showToast } from '@/ui/toast';

function DraftNotice({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const restore = useDatabaseMutation(saveDraft);
  const discard = useDatabaseMutation(deleteDraft, {
    onSuccess: () =>
      showToast(t('dashboard.draft.discarded'), {
        action: { label: t('common.undo'), onPress: () => restore.mutate(draft) },
      }),
  });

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
        onPress={() => discard.mutate(draft.recordId)}
      />
      <Button
        grow
        size="small"
        label={t('dashboard.draft.continue')}
        onPress={() => router.navigate(`/batch/${draft.recordId}/draft`)}
      />
    </Notice>
  );
}

/** Offers back each form that was open when the app last stopped. */
export function DraftNotices(): ReactNode {
  const { data: drafts = [] } = useDatabaseQuery(DRAFTS_QUERY_KEY, listDrafts);
  const openRecordIds = useOpenDrafts(({ recordIds }) => recordIds);

  return drafts
    .filter((draft) => !openRecordIds.includes(draft.recordId))
    .map((draft) => <DraftNotice key={draft.recordId} draft={draft} />);
}
