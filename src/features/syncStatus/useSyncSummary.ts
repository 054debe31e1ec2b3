import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '../../runtime';
import { getSyncCondition } from './syncCondition';
import { useLastSyncAge } from './useLastSyncAge';

/** The sync status in one line, such as "Synced just now" or "3 changes waiting". */
export function useSyncSummary(): string {
  const { t } = useTranslation();
  const condition = useSyncStatus(getSyncCondition);
  const failedCount = useSyncStatus((status) => status.failedItems.length);
  const unsentCount = useSyncStatus((status) => status.unsentCount);
  const age = useLastSyncAge();

  switch (condition) {
    case 'failed':
      return t('sync.summary.failed', { count: failedCount });
    case 'waiting':
      return t('sync.summary.waiting', { count: unsentCount });
    case 'neverSynced':
      return t('sync.summary.neverSynced');
    case 'synced':
      return t('sync.summary.synced', { age });
  }
}
