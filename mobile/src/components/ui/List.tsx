import { FlashList, type FlashListProps, type ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, useCallback, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { sizes, spacing } from '../../theme';
import { RowGroupItem } from './RowGroup';
import { BottomPaddingContext } from './Screen';
import { type RefreshHandler, useRefreshControl } from './useRefreshControl';
import { useScrollEdge } from './useScrollEdge';

interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  'keyExtractor' | 'getItemType' | 'extraData' | 'onEndReached'
> {
  data: readonly Item[];
  renderItem: ListRenderItem<Item>;
  /** `rows` draws the items as one `RowGroup`, `cards` spaces them and `plain` does neither. */
  variant?: 'rows' | 'cards' | 'plain';
  /** Content that scrolls above the items. */
  header?: ReactNode;
  /** Content that scrolls below the items. */
  footer?: ReactNode;
  /** Shown in place of the items while `data` is empty. */
  empty?: ReactNode;
  isLoadingMore?: boolean;
  onRefresh?: RefreshHandler;
}

/** A virtualized list for the `list` layout of a `Screen` or a `Sheet`. */
export function List<Item>({
  data,
  renderItem,
  variant = 'rows',
  header,
  footer,
  empty,
  isLoadingMore = false,
  onRefresh,
  ...listProps
}: ListProps<Item>): ReactNode {
  const { t } = useTranslation('ui');
  const paddingBottom = useContext(BottomPaddingContext);
  const refreshControl = useRefreshControl(onRefresh);
  const scrollEdge = useScrollEdge();
  const lastIndex = data.length - 1;

  const renderRow = useCallback<ListRenderItem<Item>>(
    (info) => (
      <RowGroupItem isFirst={info.index === 0} isLast={info.index === lastIndex}>
        {renderItem(info)}
      </RowGroupItem>
    ),
    [lastIndex, renderItem],
  );

  return (
    <View style={styles.list}>
      {scrollEdge.line}
      <FlashList
        {...listProps}
        data={data}
        renderItem={variant === 'rows' ? renderRow : renderItem}
        ItemSeparatorComponent={variant === 'cards' ? CardSeparator : undefined}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : undefined}
        ListEmptyComponent={<>{empty}</>}
        ListFooterComponent={
          <View style={styles.footer}>
            {isLoadingMore && <ActivityIndicator aria-label={t('loading')} />}
            {footer}
          </View>
        }
        refreshControl={refreshControl}
        onScroll={scrollEdge.onScroll}
        // A keyboard can scroll the list even when no row is a control.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: sizes.screenMargin, paddingBottom }}
      />
    </View>
  );
}

function CardSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  // Extends over the screen margins, so that the scroll indicator is at the screen edge.
  list: { flex: 1, marginHorizontal: -sizes.screenMargin },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  separator: { height: spacing.md },
});
