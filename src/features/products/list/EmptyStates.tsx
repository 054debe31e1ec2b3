import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, EmptyState, Text, useAnnouncement } from '../../../components';
import { useIsOnline } from '../../../runtime';
import { radii, sizes, spacing } from '../../../theme';
import { RatingIcon } from '../../rating/RatingIcon';
import { RATINGS } from '../../rating/ratings';
import { useAppNavigation } from '../../routes';
import { SyncBanner } from '../../syncStatus/SyncBanner';
import { useSyncNow } from '../../syncStatus/useSyncNow';

export function NoProducts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <>
      <SyncBanner />
      <View style={styles.centered}>
        <View>
          <EmptyState
            icon="barcode-scan"
            decoration={
              <Card style={styles.ratings}>
                {RATINGS.map((rating) => (
                  <RatingIcon key={rating} rating={rating} size={26} />
                ))}
              </Card>
            }
            title={t('products.empty.title')}
            message={t('products.empty.message')}
            action={{
              label: t('products.scan'),
              icon: 'barcode-scan',
              variant: 'accent',
              onPress: () => navigation.navigate('Scanner'),
            }}
          />
        </View>
        <Button
          label={t('products.addManually')}
          variant="plain"
          isCompact
          onPress={() => navigation.navigate('NewProduct')}
          style={styles.secondaryAction}
        />
      </View>
    </>
  );
}

export function FirstSyncFailure(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const syncNow = useSyncNow();

  return (
    <View style={[styles.centered, styles.aboveFloatingButton]}>
      <EmptyState
        icon="cloud-off-outline"
        title={t('products.loadFailed.title')}
        message={isOnline ? t('products.loadFailed.message') : t('products.loadFailed.offline')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: syncNow }}
      />
    </View>
  );
}

/** Has no illustration, so that its button stays above the keyboard. */
export function NoMatches({ onClear }: { onClear(): void }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('products.noMatches.title'));

  return (
    <View style={styles.noMatches}>
      <Text role="heading" variant="title" align="center">
        {t('products.noMatches.title')}
      </Text>
      <Text variant="bodySmall" color="textMuted" align="center">
        {t('products.noMatches.message')}
      </Text>
      <Button
        label={t('products.noMatches.clear')}
        icon="filter-remove-outline"
        variant="soft"
        onPress={onClear}
        style={styles.clearButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  aboveFloatingButton: { paddingBottom: sizes.control },
  ratings: { flexDirection: 'row', gap: spacing.xs, padding: spacing.xs, borderRadius: radii.pill },
  noMatches: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  clearButton: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
  secondaryAction: { alignSelf: 'center', marginTop: -spacing.sm },
});
