import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Text } from '../../../components';
import { useCollection, useSyncStatus } from '../../../runtime';

export function SessionExpiredNotice(): ReactNode {
  const { t } = useTranslation();
  const email = useCollection((state) => state.profile.email);
  const unsentCount = useSyncStatus((status) => status.unsentCount);

  return (
    <>
      <Text color="textMuted">
        {email ? t('auth.expired.messageWithEmail', { email }) : t('auth.expired.message')}
      </Text>
      {unsentCount > 0 && (
        <Banner
          isAnnounced
          icon="cloud-upload-outline"
          tone="primary"
          message={t('auth.expired.unsentChanges', { count: unsentCount })}
        />
      )}
    </>
  );
}
