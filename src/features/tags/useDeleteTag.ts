import { useTranslation } from 'react-i18next';

import { useConfirmation, useToast } from '../../components';
import { useCollectionActions } from '../../runtime';
import { useSave } from '../shared/useSave';
import type { TagUsage } from './tagUsage';

/** Returns a function that deletes a tag after the user's confirmation. */
export function useDeleteTag(): (usage: TagUsage) => Promise<void> {
  const { t } = useTranslation();
  const actions = useCollectionActions();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const save = useSave();

  return async ({ tag, productCount }) => {
    const isConfirmed = await requestConfirmation({
      title: t('tags.delete.title', { name: tag.name }),
      message: t('tags.delete.message', { count: productCount }),
      confirmLabel: t('tags.delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed && (await save(actions.deleteTag(tag.id)))) {
      showToast({ message: t('tags.delete.done') });
    }
  };
}
