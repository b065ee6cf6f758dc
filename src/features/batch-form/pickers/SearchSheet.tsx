import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import { SearchField } from '@/ui/SearchField';
import { Sheet, type SheetProps } from '@/ui/sheet/Sheet';

interface SearchSheetProps extends SheetProps {
  search: ComponentProps<typeof SearchField>;
}

/** A full-height sheet with a search field pinned above its list. */
export function SearchSheet({ search, children, ...sheetProps }: SearchSheetProps): ReactNode {
  return (
    <Sheet isFullHeight {...sheetProps}>
      <View style={styles.search}>
        <SearchField {...search} />
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
});
