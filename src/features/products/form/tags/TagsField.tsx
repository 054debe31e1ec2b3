import { orderBy, unionBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Field, Sheet } from '../../../../components';
import { spacing } from '../../../../theme';
import { useTagUsages } from '../../../tags/useTagUsages';
import { getTagKey, includesTag, type TagOption, toggleTag, toTagOption } from './tagOptions';
import { TagPicker } from './TagPicker';

const SUGGESTION_COUNT = 6;

interface TagsFieldProps {
  value: TagOption[];
  onChange(tags: TagOption[]): void;
  error: string | undefined;
}

/** Shows the selected and the most used tags. A sheet finds the others and creates new ones. */
export function TagsField({ value, onChange, error }: TagsFieldProps): ReactNode {
  const { t } = useTranslation();
  const usages = useTagUsages();
  const hasMoreTags = usages.length > SUGGESTION_COUNT;
  const pickerTitle = hasMoreTags ? t('productForm.tags.add') : t('productForm.tags.new');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Computed once, so that a chip stays in its position when it is toggled.
  const [suggestions] = useState(() => {
    const mostUsedTags = orderBy(usages, ['productCount'], ['desc'])
      .slice(0, SUGGESTION_COUNT)
      .map(({ tag }) => toTagOption(tag));
    return unionBy(value, mostUsedTags, getTagKey);
  });

  return (
    <Field label={t('productForm.tags.label')} error={error}>
      <View style={styles.chips}>
        {unionBy(suggestions, value, getTagKey).map((tag) => (
          <Chip
            key={getTagKey(tag)}
            label={tag.name}
            icon={includesTag(value, tag) ? 'check' : undefined}
            isSelected={includesTag(value, tag)}
            onPress={() => onChange(toggleTag(value, tag))}
          />
        ))}
        <Chip icon="plus" label={pickerTitle} onPress={() => setIsPickerOpen(true)} />
      </View>
      {isPickerOpen && (
        <Sheet
          title={pickerTitle}
          isFullHeight={hasMoreTags}
          onClose={() => setIsPickerOpen(false)}
        >
          <TagPicker
            usages={usages}
            hasList={hasMoreTags}
            value={value}
            onChange={onChange}
            onDone={() => setIsPickerOpen(false)}
          />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
