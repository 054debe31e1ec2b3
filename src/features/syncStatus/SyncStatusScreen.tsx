import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Header, Screen, Section } from '../../components';
import { useSyncStatus } from '../../runtime';
import { spacing } from '../../theme';
import { FailedItemCard } from './FailedItemCard';
import { SyncOverview } from './SyncOverview';
import { useRetry } from './useRetry';
import { useSyncNow } from './useSyncNow';

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const failedItems = useSyncStatus((status) => status.failedItems);
  const retryItems = useRetry();
  const syncNow = useSyncNow();

  return (
    <Screen
      header={<Header title={t('sync.title')} />}
      footer={
        <Button
          label={t('sync.syncNow')}
          icon="sync"
          onPress={() => Promise.all([retryItems(failedItems), syncNow()])}
        />
      }
      isScrollable={false}
    >
      <FlashList
        data={failedItems}
        keyExtractor={(item) => item.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <SyncOverview />
            {failedItems.length > 0 && <Section title={t('sync.notSynced')}>{null}</Section>}
          </View>
        }
        renderItem={({ item }) => <FailedItemCard item={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  listHeader: { gap: spacing.lg, paddingTop: spacing.xs },
});
