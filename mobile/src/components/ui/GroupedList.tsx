import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { List } from './List';
import { RowGroupItem } from './RowGroup';
import { SectionHeader } from './SectionHeader';

interface GroupedListProps<Item> extends Omit<
  ComponentProps<typeof List<Item>>,
  'renderItem' | 'variant'
> {
  /** Consecutive items with the same title form one group. */
  getGroupTitle: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
}

/** A virtualized list that draws each group of rows as one card under its title. */
export function GroupedList<Item>({
  getGroupTitle,
  renderRow,
  ...listProps
}: GroupedListProps<Item>): ReactNode {
  const titles = listProps.data.map(getGroupTitle);
  return (
    <List
      {...listProps}
      variant="plain"
      renderItem={({ item, index }) => {
        const title = getGroupTitle(item);
        const isFirst = titles[index - 1] !== title;
        const isLast = titles[index + 1] !== title;
        return (
          <View style={[styles.item, isLast && styles.lastItem]}>
            {isFirst && <SectionHeader variant="overline" title={title} />}
            <RowGroupItem isFirst={isFirst} isLast={isLast}>
              {renderRow(item)}
            </RowGroupItem>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md },
  lastItem: { paddingBottom: spacing.md },
});
