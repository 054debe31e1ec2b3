import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { CollectionError } from '../../runtime';

/** Returns a function that awaits `write`, shows a failure as a toast, and resolves to success. */
export function useSave(): (write: Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const showToast = useToast();

  return async (write) => {
    try {
      await write;
      return true;
    } catch (error) {
      const isDeleted = error instanceof CollectionError && error.code === 'notFound';
      showToast({
        message: isDeleted ? t('common.deletedRecord.message') : t('common.saveFailed'),
      });
      return false;
    }
  };
}
