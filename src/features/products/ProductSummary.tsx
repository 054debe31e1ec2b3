import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Product } from '../../runtime';
import { spacing } from '../../theme';
import { ProductImage } from './ProductImage';
import { ProductTitle } from './ProductTitle';

/** Says which product a secondary screen or sheet is about. */
export function ProductSummary({ product }: { product: Product }): ReactNode {
  return (
    <View style={styles.summary}>
      <ProductImage product={product} size={48} />
      <ProductTitle product={product} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
