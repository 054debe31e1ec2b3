import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../components';

/**
 * Asks before the close button, Android's back or iOS's swipe leaves a form that `hasChanges`.
 * Returns the function that a successful save calls before it navigates.
 */
export function useUnsavedChangesGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isSaved.current ||
      (await requestConfirmation({
        title: t('common.discardChanges.title'),
        message: t('common.discardChanges.message'),
        confirmLabel: t('common.discardChanges.confirm'),
        cancelLabel: t('common.discardChanges.cancel'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function markSaved() {
    isSaved.current = true;
  };
}
