import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Badge, Icon, Text, Touchable } from '../../../components';
import { type Product, selectTags, useCollection, useIsPremium } from '../../../runtime';
import { createStyles, radii, spacing, useIsNarrowLayout } from '../../../theme';
import { LatestPrice } from '../../purchases/LatestPrice';
import { useAppNavigation } from '../../routes';
import { ProductImage, useProductImageUri } from '../ProductImage';
import { ProductTitle } from '../ProductTitle';
import { RatingButton } from './RatingButton';

/** The picture, name, rating, latest price, notes and tags. */
export function ProductOverview({ product }: { product: Product }): ReactNode {
  const styles = useStyles();
  const isPremium = useIsPremium();
  const tags = useCollection(useShallow((state) => selectTags(state, product.tagIds)));
  const isNarrow = useIsNarrowLayout('medium');
  const badges = (
    <View style={styles.badges}>
      <RatingButton product={product} />
      {isPremium && product.isOrganic && <OrganicBadge />}
    </View>
  );

  return (
    <View style={styles.overview}>
      <View style={styles.identity}>
        <ImageButton product={product} size={isNarrow ? 72 : 112} />
        <View style={styles.titleColumn}>
          <ProductTitle product={product} isHeading />
          {!isNarrow && badges}
        </View>
      </View>
      {isNarrow && badges}
      <LatestPrice productId={product.id} />
      {product.notes ? <Text selectable>{product.notes}</Text> : null}
      {tags.length > 0 && (
        <View style={styles.badges}>
          {tags.map((tag) => (
            <Badge key={tag.id} label={tag.name} />
          ))}
        </View>
      )}
    </View>
  );
}

function ImageButton({ product, size }: { product: Product; size: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasImage = useProductImageUri(product) !== null;
  const image = <ProductImage product={product} size={size} />;
  if (!hasImage) return image;

  return (
    <Touchable
      aria-label={t('detail.image.open')}
      onPress={() => navigation.navigate('ProductImage', { productId: product.id })}
    >
      {image}
    </Touchable>
  );
}

function OrganicBadge(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.organicBadge}>
      <Icon name="leaf" color="primary" size={18} />
      <Text variant="label">{t('detail.organic')}</Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  overview: { gap: spacing.sm },
  identity: { flexDirection: 'row', alignItems: 'flex-start', gap: 14, marginBottom: spacing.xs },
  titleColumn: { flex: 1, alignSelf: 'center', gap: 10 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  organicBadge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
