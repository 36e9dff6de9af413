import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Column } from './Layout';

interface Props<Item> {
  items: readonly Item[];
  keyOf(item: NoInfer<Item>): string;
  draw(item: Item, index: number): ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
}

/** A long list that draws only the rows in view. */
export function List<Item>({ items, keyOf, draw, header, footer, empty }: Props<Item>) {
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <View style={styles.row}>{draw(item, index)}</View>}
      ListHeaderComponent={
        <Column gap="gutter" style={styles.end}>
          {header}
        </Column>
      }
      ListFooterComponent={<Column style={styles.end}>{footer}</Column>}
      ListEmptyComponent={empty}
      // Filtering must not pin the list to a row that happened to be in view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  end: { padding: space.gutter, paddingBottom: space.md },
  row: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
