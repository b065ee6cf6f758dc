import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

interface ListCardItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One item of a virtualized list. Together the items look like one `ListCard`. */
export function ListCardItem({ index, itemCount, children }: ListCardItemProps): ReactNode {
  return (
    <Card
      variant="list"
      style={[index > 0 && styles.openTop, index < itemCount - 1 && styles.openBottom]}
    >
      {index > 0 && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
