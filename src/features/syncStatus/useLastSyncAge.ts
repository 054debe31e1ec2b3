import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRelativeTime } from '../../i18n/format';
import { useLanguage } from '../../i18n/LanguageProvider';
import { useSyncStatus } from '../../runtime';

const MINUTE_MS = 60_000;

/** How long ago the last sync completed, such as "5 minutes ago". Updates every minute. */
export function useLastSyncAge(): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  if (lastSyncedAt === null) return t('sync.never');
  if (now.getTime() - Date.parse(lastSyncedAt) < MINUTE_MS) return t('sync.justNow');
  return formatRelativeTime(lastSyncedAt, now.toISOString(), language);
}
