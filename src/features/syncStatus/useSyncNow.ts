import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { useAccount } from '../../runtime';

/** Returns a function that syncs on the user's request, and shows a failure as a toast. */
export function useSyncNow(): () => Promise<void> {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const showToast = useToast();

  return async () => {
    const { lastSyncedAt, syncNow } = sync.getState();
    await syncNow();
    if (sync.getState().lastSyncedAt === lastSyncedAt) showToast({ message: t('sync.syncFailed') });
  };
}
