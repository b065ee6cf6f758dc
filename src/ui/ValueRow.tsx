import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { useTheme } from './ThemeProvider';

/** The characters of title and value that fit one line of a small phone at text scale 1. */
const MAX_INLINE_CHARACTER_COUNT = 22;

interface ValueRowProps {
  icon: LucideIcon;
  title: string;
  /** `undefined` until it is loaded. */
  value: string | undefined;
  onPress: () => void;
}

/** A pressable row with a value beside its title, or under it if both do not fit. */
export function ValueRow({ icon, title, value = '', onPress }: ValueRowProps): ReactNode {
  const { textScale } = useTheme();
  const isInline = (title.length + value.length) * textScale <= MAX_INLINE_CHARACTER_COUNT;

  return (
    <ListRow
      title={title}
      subtitle={isInline ? undefined : value}
      accessibilityLabel={value ? `${title}: ${value}` : title}
      leading={<Icon icon={icon} />}
      trailing={
        <>
          {isInline && <AppText color="textSecondary">{value}</AppText>}
          <Icon icon={ChevronRight} size={18} />
        </>
      }
      onPress={onPress}
    />
  );
}
