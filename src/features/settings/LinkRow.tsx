import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';

interface LinkRowProps {
  icon: LucideIcon;
  title: string;
  /** The current value of the setting, or `undefined` until it is loaded. */
  value: string | undefined;
  href: Href;
}

/** A setting with its current value, which opens the sheet at `href`. */
export function LinkRow({ icon, title, value, href }: LinkRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      label={value === undefined ? title : `${title}: ${value}`}
      leading={<Icon icon={icon} />}
      trailing={
        <>
          <AppText color="textSecondary" align="right" numberOfLines={2} style={styles.value}>
            {value ?? ''}
          </AppText>
          <Icon icon={ChevronRight} size={18} />
        </>
      }
      onPress={() => router.navigate(href)}
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '40%' },
});
