import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type BannerProps } from '../../components';
import { useIsOnline, useSyncStatus } from '../../runtime';
import { useAppNavigation } from '../routes';
import { getSyncCondition } from './syncCondition';
import { useSyncSummary } from './useSyncSummary';

// A normal sync ends well within this time, so it shows no banner and moves no content.
const WAITING_BANNER_DELAY_MS = 5000;

/** The most urgent sync problem of the account. Renders nothing while syncing works. */
export function SyncBanner(): ReactNode {
  const isOnline = useIsOnline();
  const condition = useSyncStatus(getSyncCondition);

  if (condition === 'failed') return <SummaryBanner tone="danger" icon="cloud-alert-outline" />;
  if (!isOnline) return <OfflineBanner />;
  if (condition !== 'waiting') return null;
  return (
    <Delayed delayMs={WAITING_BANNER_DELAY_MS}>
      <SummaryBanner icon="cloud-upload-outline" />
    </Delayed>
  );
}

function SummaryBanner(props: Pick<BannerProps, 'icon' | 'tone'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summary = useSyncSummary();

  return (
    <Banner
      message={summary}
      action={{ label: t('sync.details'), onPress: () => navigation.navigate('SyncStatus') }}
      {...props}
    />
  );
}

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  return <Banner icon="cloud-off-outline" message={t('sync.offline')} />;
}

/** Renders `children` once it has been mounted for `delayMs`. */
function Delayed({ delayMs, children }: { delayMs: number; children: ReactNode }): ReactNode {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);

  return hasElapsed ? children : null;
}
