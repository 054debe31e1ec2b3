import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, TextField } from '../../../../components';
import { normalizeLine, toNameKey } from '../../../../lib/text';
import { MAX_LENGTHS } from '../../../shared/fieldLimits';
import { buildTextSchema } from '../../../shared/textSchemas';
import { searchTagUsages, type TagUsage } from '../../../tags/tagUsage';
import { TagChecklist } from './TagChecklist';
import { includesTag, type TagOption, toggleTag, toTagOption } from './tagOptions';

interface TagPickerProps {
  usages: TagUsage[];
  /** False when the form already shows every tag. */
  hasList: boolean;
  value: TagOption[];
  onChange(tags: TagOption[]): void;
  onDone(): void;
}

/** One field both filters the user's tags and names a new one. */
export function TagPicker({ usages, hasList, value, onChange, onDone }: TagPickerProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const label = hasList ? t('productForm.tags.search') : t('productForm.tags.name');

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
        label={label}
        placeholder={label}
        isLabelHidden
        icon="tag-outline"
        value={query}
        onChangeText={setQuery}
        error={error}
        hint={hasList ? undefined : t('productForm.tags.hint')}
        autoFocus={!hasList}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={finishPicking}
      />
      {hasList && <TagChecklist options={options} selectedTags={value} onToggle={pickTag} />}
      <Button
        label={canCreate ? t('productForm.tags.create', { name }) : t('productForm.tags.done')}
        onPress={finishPicking}
      />
    </>
  );
}
