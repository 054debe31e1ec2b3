import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Divider, Icon, ListRow, Text, TextField } from '../../../../components';
import { normalizeLine, toNameKey } from '../../../../lib/text';
import { spacing } from '../../../../theme';
import { MAX_LENGTHS } from '../../../shared/fieldLimits';
import { buildTextSchema } from '../../../shared/textSchemas';
import { searchTagUsages, type TagUsage } from '../../../tags/tagUsage';
import { getTagKey, includesTag, type TagOption, toggleTag, toTagOption } from './tagOptions';

interface TagPickerProps {
  usages: TagUsage[];
  value: TagOption[];
  onChange(tags: TagOption[]): void;
  onDone(): void;
}

/** One field both filters the user's tags and names a new one. */
export function TagPicker({ usages, value, onChange, onDone }: TagPickerProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  const name = normalizeLine(query);
  const error = buildTextSchema(t, MAX_LENGTHS.tag.name).safeParse(name).error?.issues[0]?.message;
  const options = [
    ...value.filter((tag) => !tag.id && toNameKey(tag.name).includes(toNameKey(name))),
    ...searchTagUsages(usages, name).map(({ tag }) => toTagOption(tag)),
  ];
  const exactMatch = options.find((tag) => toNameKey(tag.name) === toNameKey(name));
  const canCreate = name !== '' && !exactMatch && !error;

  function pickTag(tag: TagOption): void {
    onChange(toggleTag(value, tag));
    setQuery('');
  }

  /** Selects the tag that the field names, so that finishing does not drop the typed text. */
  function finishPicking(): void {
    if (error) return;
    const tag = exactMatch ?? { name };
    if (name && !includesTag(value, tag)) pickTag(tag);
    onDone();
  }

  return (
    <>
      <TextField
        label={t('productForm.tags.search')}
        placeholder={t('productForm.tags.search')}
        isLabelHidden
        icon="tag-outline"
        value={query}
        onChangeText={setQuery}
        error={error}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={finishPicking}
      />
      <Card isFlush style={styles.list}>
        <FlashList
          data={options}
          keyExtractor={getTagKey}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <Text variant="bodySmall" color="textMuted" align="center" style={styles.emptyText}>
              {name ? t('productForm.tags.noMatches') : t('productForm.tags.empty')}
            </Text>
          }
          renderItem={({ item: tag }) => (
            <TagRow tag={tag} isSelected={includesTag(value, tag)} onPress={() => pickTag(tag)} />
          )}
        />
      </Card>
      <Button
        label={canCreate ? t('productForm.tags.create', { name }) : t('productForm.tags.done')}
        onPress={finishPicking}
      />
    </>
  );
}

interface TagRowProps {
  tag: TagOption;
  isSelected: boolean;
  onPress(): void;
}

function TagRow({ tag, isSelected, onPress }: TagRowProps): ReactNode {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      title={tag.name}
      trailing={
        isSelected ? (
          <Icon name="checkbox-marked" color="primary" size={24} />
        ) : (
          <Icon name="checkbox-blank-outline" color="borderStrong" size={24} />
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  emptyText: { padding: spacing.xl },
});
