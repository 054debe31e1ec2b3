import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow, Text } from '../../components';
import type { Purchase } from '../../runtime';
import { useAppNavigation } from '../routes';
import { usePurchaseFormat } from './usePurchaseFormat';

export function PurchaseRow({ purchase }: { purchase: Purchase }): ReactNode {
  const navigation = useAppNavigation();
  const { formatPurchaseDate, formatPurchasePrice, formatUnitPrice } = usePurchaseFormat();
  const details = [formatPurchaseDate(purchase), purchase.quantityLabel].filter(Boolean);
  const prices = [formatPurchasePrice(purchase), formatUnitPrice(purchase)].filter(Boolean);

  return (
    <ListRow
      icon="storefront-outline"
      title={purchase.store}
      subtitle={details.join(' · ')}
      accessibilityLabel={[purchase.store, ...details, ...prices].join(', ')}
      trailing={<PurchasePrice purchase={purchase} />}
      onPress={() =>
        navigation.navigate('PurchaseForm', {
          productId: purchase.productId,
          purchaseId: purchase.id,
        })
      }
    />
  );
}

/** The price paid, over its unit price. */
export function PurchasePrice({ purchase }: { purchase: Purchase }): ReactNode {
  const { formatPurchasePrice, formatUnitPrice } = usePurchaseFormat();
  const unitPrice = formatUnitPrice(purchase);

  return (
    <View>
      <Text variant="rowTitle" align="right">
        {formatPurchasePrice(purchase)}
      </Text>
      {unitPrice ? (
        <Text variant="caption" color="textMuted" align="right">
          {unitPrice}
        </Text>
      ) : null}
    </View>
  );
}
