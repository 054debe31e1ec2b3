import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Sheet } from '../../components';
import { CollectionError, type Tag, useCollectionActions } from '../../runtime';
import { MAX_LENGTHS } from '../shared/fieldLimits';
import { FormTextField } from '../shared/FormTextField';
import { buildTextSchema } from '../shared/textSchemas';

export function RenameTagSheet({ tag, onClose }: { tag: Tag; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const actions = useCollectionActions();
  const nameSchema = buildTextSchema(t, MAX_LENGTHS.tag.name).min(1, t('tags.rename.required'));
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: tag.name },
  });

  function describeError(error: unknown): string {
    if (!(error instanceof CollectionError)) return t('common.saveFailed');
    return error.code === 'tagNameTaken'
      ? t('tags.rename.taken')
      : t('common.deletedRecord.message');
  }

  const submitName = handleSubmit(async ({ name }) => {
    try {
      await actions.renameTag(tag.id, name);
      onClose();
    } catch (error) {
      // A toast would appear underneath this sheet.
      setError('name', { message: describeError(error) });
    }
  });

  return (
    <Sheet title={t('tags.rename.title')} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('tags.rename.label')}
        autoFocus
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => submitName()}
      />
      <Button label={t('common.save')} onPress={submitName} />
    </Sheet>
  );
}
