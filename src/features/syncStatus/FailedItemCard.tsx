import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, type IconName, IconTile, Text } from '../../components';
import {
  type CollectionState,
  type FailedItem,
  selectProduct,
  selectTag,
  useCollection,
} from '../../runtime';
import { spacing } from '../../theme';
import { useRetry } from './useRetry';

const ENTITY_ICONS: Record<FailedItem['entity'], IconName> = {
  product: 'basket-outline',
  tag: 'tag-outline',
  purchase: 'storefront-outline',
  profile: 'cog-outline',
  image: 'image-outline',
};

export function FailedItemCard({ item }: { item: FailedItem }): ReactNode {
  const { t } = useTranslation();
  const retryItems = useRetry();
  const recordName = useCollection((state) => selectRecordName(state, item));
  const title = recordName ?? t(`sync.unnamed.${item.entity}`);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={ENTITY_ICONS[item.entity]} tone="danger" />
        <View style={styles.titles}>
          <Text variant="eyebrow" color="textMuted">
            {t(`sync.entities.${item.entity}`)}
          </Text>
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
        </View>
      </View>
      <Text variant="bodySmall">{t(`sync.reasons.${item.reason}`)}</Text>
      <Button
        label={t('common.retry')}
        accessibilityLabel={t('sync.retryItem', { name: title })}
        icon="refresh"
        variant="soft"
        isCompact
        onPress={() => void retryItems([item])}
      />
    </Card>
  );
}

/** Undefined for the profile and for a deleted record. */
function selectRecordName(state: CollectionState, item: FailedItem): string | undefined {
  if (item.entity === 'tag') return selectTag(state, item.id)?.name;
  return item.productId ? selectProduct(state, item.productId)?.name : undefined;
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
