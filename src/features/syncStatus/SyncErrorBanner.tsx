import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useSyncStatus } from '../../runtime';
import { useRetry } from './useRetry';

/** Says why a product, its photo or its purchases failed to sync. Renders nothing otherwise. */
export function SyncErrorBanner({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation();
  const retryItems = useRetry();
  const failedItems = useSyncStatus((status) => status.failedItems);
  const items = failedItems.filter((item) => item.productId === productId);
  if (items.length === 0) return null;

  const reasons = uniq(items.map(({ reason }) => t(`sync.reasons.${reason}`)));
  return (
    <Banner
      tone="danger"
      icon="cloud-alert-outline"
      message={t('sync.productError', { reason: reasons.join(' ') })}
      action={{ label: t('common.retry'), onPress: () => retryItems(items) }}
    />
  );
}
