import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type DraftStatus } from '@/db/drafts';
import { Notice } from '@/ui/Notice';

/** Says that the edit form of a saved record has restored or discarded a draft. */
export function DraftStatusNotice({ status }: { status: DraftStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      icon={Info}
      title={t(`common.${status}Draft.title`)}
      message={t(`common.${status}Draft.message`)}
    />
  );
}
