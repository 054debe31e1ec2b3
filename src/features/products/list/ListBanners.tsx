import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components';
import { useCollection, useSyncStatus } from '../../../runtime';
import { spacing } from '../../../theme';
import { FREE_PRODUCT_LIMIT } from '../../premium/productLimit';
import { useLimitStatus } from '../../premium/useLimitStatus';
import { useAppNavigation } from '../../routes';
import { SyncBanner } from '../../syncStatus/SyncBanner';
import { useSyncNow } from '../../syncStatus/useSyncNow';

export function ListBanners(): ReactNode {
  const hasFirstSyncFailed = useSyncStatus((status) => status.firstSync === 'failed');

  return (
    <View style={styles.banners}>
      {hasFirstSyncFailed ? <IncompleteListBanner /> : <SyncBanner />}
      <LimitBanner />
    </View>
  );
}

function IncompleteListBanner(): ReactNode {
  const { t } = useTranslation();
  const syncNow = useSyncNow();

  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={t('products.incomplete')}
      action={{ label: t('common.retry'), onPress: syncNow }}
    />
  );
}

function LimitBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useLimitStatus();
  const remainingCount = useCollection((state) => FREE_PRODUCT_LIMIT - state.products.size);
  if (status === 'unlimited' || status === 'available') return null;

  return (
    <Banner
      tone={status === 'near' ? 'neutral' : 'warning'}
      icon="crown-outline"
      message={t(`products.limit.${status}`, { count: remainingCount, limit: FREE_PRODUCT_LIMIT })}
      action={{ label: t('products.limit.upgrade'), onPress: () => navigation.navigate('Paywall') }}
    />
  );
}

const styles = StyleSheet.create({ banners: { gap: spacing.sm } });
