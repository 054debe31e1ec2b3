import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components';
import type { Product } from '../../../runtime';
import { spacing } from '../../../theme';
import { RatingIcon } from '../../rating/RatingIcon';
import { ProductSummary } from '../ProductSummary';

interface RatedProductRowProps {
  product: Product;
  onPress(): void;
}

/** A product and its rating, as a row of a <ListGroup>. */
export function RatedProductRow({ product, onPress }: RatedProductRowProps): ReactNode {
  const { t } = useTranslation();
  const labels = [product.name, product.brand, t(`rating.label.${product.rating}`)];

  return (
    <Touchable aria-label={labels.filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      <View style={styles.summary}>
        <ProductSummary product={product} />
      </View>
      <RatingIcon rating={product.rating} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  summary: { flex: 1 },
});
