import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { usePendingAction } from '../../../components';
import { sizes, spacing, useTheme } from '../../../theme';
import { useSyncNow } from '../../syncStatus/useSyncNow';
import { NoMatches } from './EmptyStates';
import { FilterChips } from './FilterChips';
import { filterEntries } from './filterEntries';
import { ListBanners } from './ListBanners';
import type { ListEntry } from './listEntry';
import { ProductRow } from './ProductRow';
import { SearchBar } from './SearchBar';
import { useListEntries } from './useListEntries';
import { useProductFilter } from './useProductFilter';

const renderEntry: ListRenderItem<ListEntry> = ({ item }) => <ProductRow entry={item} />;
const getEntryKey = (entry: ListEntry): string => entry.product.id;

export function ProductList({ routeTagId }: { routeTagId: string | undefined }): ReactNode {
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  const [refreshList, isRefreshing] = usePendingAction(useSyncNow());
  const controls = useProductFilter(routeTagId);
  const { filter } = controls;
  const allEntries = useListEntries();
  const { entries, ratingCounts } = useMemo(
    () => filterEntries(allEntries, filter),
    [allEntries, filter],
  );

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter]);

  return (
    <>
      <SearchBar
        query={filter.query}
        onChangeQuery={controls.setQuery}
        onChangeSortOrder={() => listRef.current?.scrollToTop({ animated: false })}
      />
      <FilterChips controls={controls} ratingCounts={ratingCounts} />
      <FlashList
        ref={listRef}
        testID="product-list"
        data={entries}
        keyExtractor={getEntryKey}
        renderItem={renderEntry}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={ListBanners}
        ListEmptyComponent={<NoMatches onClear={controls.clearFilter} />}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshList}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of the floating button.
  list: { paddingHorizontal: spacing.gutter, paddingBottom: sizes.control + spacing.xl * 2 },
});
