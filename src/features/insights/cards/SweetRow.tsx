import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { SweetPhoto } from '@/components/SweetPhoto';
import type { BatchUnit } from '@/lib/units';
import { spacing } from '@/theme';
import { AppPressable } from '@/ui/AppPressable';
import { Column } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { createStylesHook } from '@/ui/ThemeProvider';

import { BreakdownRow } from './BreakdownRow';
import type { SweetReference } from '../model/sweetRankings';

const PHOTO_SIZE = 40;

interface SweetRowProps {
  sweet: SweetReference;
  /** The unit in which the analysis opens. */
  unit?: BatchUnit;
  subtitle?: string;
  /** `children` in words, for a screen reader. */
  figureLabel: string;
  children: ReactNode;
}

/** A sweet in a ranking. It opens the sweet's yield analysis. */
export function SweetRow({
  sweet: { sweetId, sweetName, photoUri },
  unit,
  subtitle,
  figureLabel,
  children,
}: SweetRowProps): ReactNode {
  const styles = useStyles();

  return (
    <AppPressable
      label={[sweetName, figureLabel, subtitle].filter(Boolean).join(', ')}
      onPress={() =>
        router.navigate({ pathname: '/sweet/[id]/analysis', params: { id: sweetId, unit } })
      }
      style={styles.row}
    >
      <SweetPhoto name={sweetName} photoUri={photoUri} style={styles.photo} />
      <Column flex={1}>
        <BreakdownRow title={sweetName} subtitle={subtitle}>
          {children}
        </BreakdownRow>
      </Column>
      <Icon icon={ChevronRight} color="textSecondary" size={16} />
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ targetSize }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: targetSize,
    marginRight: -spacing.xs,
  },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, marginRight: spacing.xs },
}));
