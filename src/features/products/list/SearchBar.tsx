import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, type IconName, OptionSheet, SearchField } from '../../../components';
import { usePreferences } from '../../../runtime';
import { spacing, useIsNarrowLayout } from '../../../theme';
import type { SortOrder } from './sortEntries';

const SORT_OPTIONS: { value: SortOrder; icon: IconName }[] = [
  { value: 'updated', icon: 'clock-outline' },
  { value: 'name', icon: 'sort-alphabetical-ascending' },
  { value: 'rating', icon: 'thumbs-up-down-outline' },
];

interface SearchBarProps {
  query: string;
  onChangeQuery(query: string): void;
  onChangeSortOrder(): void;
}

/** The search field and the sort button. */
export function SearchBar({ query, onChangeQuery, onChangeSortOrder }: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  const sortOrder = usePreferences((preferences) => preferences.sortOrder);
  const setPreferences = usePreferences((preferences) => preferences.setPreferences);
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const isNarrow = useIsNarrowLayout('large');

  return (
    <View style={styles.bar}>
      <SearchField
        label={t('products.search.label')}
        placeholder={
          isNarrow ? t('products.search.shortPlaceholder') : t('products.search.placeholder')
        }
        value={query}
        onChangeText={onChangeQuery}
        style={styles.field}
      />
      <IconButton
        icon="sort-variant"
        size={48}
        label={t('products.sort.button', { order: t(`products.sort.orders.${sortOrder}`) })}
        onPress={() => setIsSortSheetOpen(true)}
      />
      {isSortSheetOpen && (
        <OptionSheet
          title={t('products.sort.title')}
          options={SORT_OPTIONS.map((option) => ({
            ...option,
            title: t(`products.sort.orders.${option.value}`),
          }))}
          selectedValue={sortOrder}
          onSelect={(value) => {
            setPreferences({ sortOrder: value });
            onChangeSortOrder();
          }}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  field: { flex: 1 },
});
