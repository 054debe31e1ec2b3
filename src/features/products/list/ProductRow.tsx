import { compact } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Icon, Touchable } from '../../../components';
import { type Tag, useSyncStatus } from '../../../runtime';
import { spacing, useIsNarrowLayout } from '../../../theme';
import { RatingIcon } from '../../rating/RatingIcon';
import { useAppNavigation } from '../../routes';
import { ProductImage } from '../ProductImage';
import { ProductTitle } from '../ProductTitle';
import type { ListEntry } from './listEntry';

export const ROW_IMAGE_SIZE = 64;

export const ProductRow = memo(function ProductRow({ entry }: { entry: ListEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { product, tags } = entry;
  const hasSyncError = useSyncStatus((status) => status.failedProductIds.has(product.id));
  const labelParts = [
    product.name,
    product.brand,
    t(`rating.label.${product.rating}`),
    ...tags.map((tag) => tag.name),
    hasSyncError && t('sync.notSynced'),
  ];

  return (
    <Touchable
      testID="product-row"
      aria-label={compact(labelParts).join(', ')}
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
      style={styles.row}
    >
      <RowCard>
        <ProductImage product={product} size={ROW_IMAGE_SIZE} />
        <View style={styles.body}>
          <ProductTitle product={product} />
          {tags.length > 0 && <TagBadges tags={tags} />}
        </View>
        {hasSyncError && <Icon name="cloud-alert-outline" color="redText" />}
        <RatingIcon rating={product.rating} />
      </RowCard>
    </Touchable>
  );
});

export function RowCard({ children }: { children: ReactNode }): ReactNode {
  return <Card style={styles.card}>{children}</Card>;
}

function TagBadges({ tags }: { tags: readonly Tag[] }): ReactNode {
  const visibleCount = useIsNarrowLayout('medium') ? 1 : 2;

  return (
    <View style={styles.tags}>
      {tags.slice(0, visibleCount).map((tag, index) => (
        // An index key lets a recycled row reuse its badges.
        <Badge key={index} label={tag.name} />
      ))}
      {tags.length > visibleCount && (
        <View>
          <Badge label={`+${tags.length - visibleCount}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  body: { flex: 1, gap: spacing.xs },
  tags: { flexDirection: 'row', gap: spacing.xs },
});
