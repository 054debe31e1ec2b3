import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import type { Product } from '../../runtime';

// At the full heading size, a longer name would push the prices off a small screen.
const LONG_NAME_LENGTH = 40;

interface ProductTitleProps {
  product: Pick<Product, 'name' | 'brand'>;
  /** Shows the whole name as the screen's heading, instead of at most two lines. */
  isHeading?: boolean;
}

/** The brand line over the name. */
export function ProductTitle({ product, isHeading = false }: ProductTitleProps): ReactNode {
  return (
    <View style={styles.title}>
      {product.brand ? (
        <Text variant="eyebrow" color="textMuted" numberOfLines={isHeading ? undefined : 1}>
          {product.brand}
        </Text>
      ) : null}
      {isHeading ? (
        <Text
          role="heading"
          variant={product.name.length > LONG_NAME_LENGTH ? 'subtitle' : 'title'}
        >
          {product.name}
        </Text>
      ) : (
        <Text variant="rowTitle" numberOfLines={2}>
          {product.name}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1, gap: 1 } });
