import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Sweet } from '@/lib/types';
import { Icon } from '@/ui/Icon';
import { ListCard } from '@/ui/ListCard';
import { ListRow } from '@/ui/ListRow';

interface SweetActionsProps {
  sweet: Sweet;
  canDelete: boolean;
  hasChanges: boolean;
  onArchive: () => void;
  onDelete: () => void;
}

/** The actions on a stored sweet, other than Save and Restore. */
export function SweetActions({
  sweet,
  canDelete,
  hasChanges,
  onArchive,
  onDelete,
}: SweetActionsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ListCard>
      <ListRow
        title={t('insights.analysis.title')}
        subtitle={t('sweets.analysisHint')}
        leading={<Icon icon={ChartColumn} size={22} />}
        trailing={<Icon icon={ChevronRight} color="textSecondary" />}
        onPress={() => router.navigate(`/sweet/${sweet.id}/analysis`)}
      />
      {!sweet.archived && (
        <ListRow
          title={hasChanges ? t('sweets.archive.withChanges') : t('common.archive')}
          subtitle={t('sweets.archive.hint')}
          leading={<Icon icon={Archive} size={22} />}
          onPress={onArchive}
        />
      )}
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
