import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Sweet } from '@/lib/types';
import { Icon } from '@/ui/Icon';
import { ListCard } from '@/ui/ListCard';
import { ListRow } from '@/ui/ListRow';

import type { SaveAction } from './useSaveSweet';

const ACTION_ICONS = { archive: Archive, restore: ArchiveRestore };

interface SweetActionsProps {
  sweet: Sweet;
  canDelete: boolean;
  hasChanges: boolean;
  onSubmit: (action: SaveAction) => void;
  onDelete: () => void;
}

/** The actions on a stored sweet, other than Save. */
export function SweetActions({
  sweet,
  canDelete,
  hasChanges,
  onSubmit,
  onDelete,
}: SweetActionsProps): ReactNode {
  const { t } = useTranslation();
  const action = sweet.archived ? 'restore' : 'archive';

  return (
    <ListCard>
      <ListRow
        title={hasChanges ? t(`sweets.${action}.withChanges`) : t(`common.${action}`)}
        subtitle={t(`sweets.${action}.hint`)}
        leading={<Icon icon={ACTION_ICONS[action]} size={22} />}
        onPress={() => onSubmit(action)}
      />
      {canDelete && (
        <ListRow
          title={t('common.delete')}
          subtitle={t('sweets.delete.hint')}
          leading={<Icon icon={Trash} color="error" size={22} />}
          onPress={onDelete}
        />
      )}
    </ListCard>
  );
}
