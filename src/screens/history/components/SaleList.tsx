import { useNavigation, useRoute, useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useLayoutEffect, useMemo, useRef } from 'react';
import { VirtualizedList, Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { useSaleDeletion } from '../../../components/sales/useSaleDeletion';
import type { CategorizedSale } from '../../../domain/sale';
import type { History } from '../../../services/history/loadHistory';
import { sizes, spacing } from '../../../theme/metrics';
import { buildListItems, getItemLayout, type ListItem } from '../listItems';
import { DayHeading } from './DayHeading';
import { SaleRow } from './SaleRow';

/** The height of the mounted rows, and the distance at which the next page loads, in viewports. */
const WINDOW_SIZE = 5;
const INITIAL_ITEM_COUNT = 8;
/** The default rate of 200 rows a second, in batches that are too short to delay a keystroke. */
const BATCH_ITEM_COUNT = 4;
const BATCH_INTERVAL_MS = 20;

interface SaleListProps {
  history: History | undefined;
  /** Scrolls away with the rows. */
  header: ReactElement;
  emptyContent: ReactElement;
  onEndReached?(): void;
}

export function SaleList({ history, header, emptyContent, onEndReached }: SaleListProps) {
  const listRef = useRef<VirtualizedList<ListItem>>(null);
  const { fontScale } = useWindowDimensions();
  const renderItem = useItemRenderer();
  useScrollToTop(listRef);

  const items = useMemo(
    () => (history ? buildListItems(history, fontScale) : []),
    [history, fontScale],
  );
  // The list counts `header` as index 0.
  const headingIndices = useMemo(
    () => items.flatMap((item, index) => (item.type === 'heading' ? [index + 1] : [])),
    [items],
  );

  // A new filter replaces every row. Mounting only the visible ones first shows them sooner.
  const filterKey = JSON.stringify(history?.filter);
  const isFilterNew = useDeferredValue(filterKey) !== filterKey;

  // Each link from the Dashboard passes new parameters, and must show the payment split.
  const { params } = useRoute();
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey, params]);

  // FlatList wraps `renderItem` in a new function each time, which renders every cell again.
  return (
    <VirtualizedList
      ref={listRef}
      testID="sale-list"
      data={isFilterNew ? items.slice(0, INITIAL_ITEM_COUNT) : items}
      renderItem={renderItem}
      getItem={(data: ListItem[], index) => data[index] as ListItem}
      getItemCount={(data: ListItem[]) => data.length}
      getItemLayout={getItemLayout}
      stickyHeaderIndices={headingIndices}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyContent}
      contentContainerStyle={styles.content}
      initialNumToRender={INITIAL_ITEM_COUNT}
      maxToRenderPerBatch={BATCH_ITEM_COUNT}
      updateCellsBatchingPeriod={BATCH_INTERVAL_MS}
      windowSize={WINDOW_SIZE}
      // Android clips by layout position, which a sticky heading has left.
      removeClippedSubviews={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={WINDOW_SIZE}
      onEndReached={isFilterNew ? undefined : onEndReached}
    />
  );
}

function useItemRenderer() {
  const navigation = useNavigation();
  const deleteSale = useSaleDeletion();

  return useMemo(() => {
    function handleEdit(sale: CategorizedSale) {
      Keyboard.dismiss();
      navigation.navigate('SaleForm', { sale });
    }

    function handleDelete(sale: CategorizedSale) {
      // The keyboard would cover Undo.
      Keyboard.dismiss();
      return deleteSale(sale);
    }

    return function renderItem({ item }: { item: ListItem }) {
      return item.type === 'heading' ? (
        <DayHeading totals={item.totals} height={item.height} />
      ) : (
        <SaleRow
          sale={item.sale}
          height={item.height}
          isFirstOfDay={item.isFirstOfDay}
          isLastOfDay={item.isLastOfDay}
          onEdit={handleEdit}
          onDelete={handleDelete}
        />
      );
    };
  }, [navigation, deleteSale]);
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
