import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Divider, Icon, ListRow, Text } from '../../../../components';
import { spacing } from '../../../../theme';
import { getTagKey, includesTag, type TagOption } from './tagOptions';

interface TagChecklistProps {
  options: TagOption[];
  selectedTags: TagOption[];
  onToggle(tag: TagOption): void;
}

export function TagChecklist({ options, selectedTags, onToggle }: TagChecklistProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Card isFlush style={styles.list}>
      <FlashList
        data={options}
        keyExtractor={getTagKey}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text variant="bodySmall" color="textMuted" align="center" style={styles.noMatches}>
            {t('productForm.tags.noMatches')}
          </Text>
        }
        renderItem={({ item: tag }) => (
          <ListRow
            role="checkbox"
            aria-checked={includesTag(selectedTags, tag)}
            title={tag.name}
            trailing={<CheckboxIcon isChecked={includesTag(selectedTags, tag)} />}
            onPress={() => onToggle(tag)}
          />
        )}
      />
    </Card>
  );
}

function CheckboxIcon({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      color={isChecked ? 'primary' : 'borderStrong'}
      size={24}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  noMatches: { padding: spacing.xl },
});
