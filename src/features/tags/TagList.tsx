import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionSheet, SearchField, Text } from '../../components';
import type { Tag } from '../../runtime';
import { spacing } from '../../theme';
import { RenameTagSheet } from './RenameTagSheet';
import { TagRow } from './TagRow';
import { searchTagUsages, type TagUsage } from './tagUsage';
import { useDeleteTag } from './useDeleteTag';
import { useTagUsages } from './useTagUsages';

const MIN_SEARCHABLE_TAG_COUNT = 12;

export function TagList({ onSelect }: { onSelect(tag: Tag): void }): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<TagUsage>>(null);
  const usages = useTagUsages();
  const deleteTag = useDeleteTag();
  const [query, setQuery] = useState('');
  const [menuUsage, setMenuUsage] = useState<TagUsage | null>(null);
  const [tagToRename, setTagToRename] = useState<Tag | null>(null);
  useScrollToTop(listRef);

  return (
    <>
      {(usages.length >= MIN_SEARCHABLE_TAG_COUNT || query !== '') && (
        <SearchField
          label={t('tags.search')}
          value={query}
          onChangeText={(text) => {
            setQuery(text);
            listRef.current?.scrollToTop({ animated: false });
          }}
          style={styles.searchField}
        />
      )}
      <FlashList
        ref={listRef}
        data={searchTagUsages(usages, query)}
        keyExtractor={({ tag }) => tag.id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Text color="textMuted" align="center" style={styles.noMatches}>
            {t('tags.noMatches')}
          </Text>
        }
        renderItem={({ item }) => (
          <TagRow
            usage={item}
            onPress={() => onSelect(item.tag)}
            onOpenMenu={() => setMenuUsage(item)}
          />
        )}
      />
      {menuUsage && (
        <ActionSheet
          title={menuUsage.tag.name}
          actions={[
            {
              title: t('tags.rename.action'),
              icon: 'pencil-outline',
              onPress: () => setTagToRename(menuUsage.tag),
            },
            {
              title: t('common.delete'),
              icon: 'trash-can-outline',
              tone: 'danger',
              onPress: () => deleteTag(menuUsage),
            },
          ]}
          onClose={() => setMenuUsage(null)}
        />
      )}
      {tagToRename && <RenameTagSheet tag={tagToRename} onClose={() => setTagToRename(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  noMatches: { padding: spacing.xl },
});
