import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Card, Text } from '../../../components';
import { type Product, type Purchase, useCollection } from '../../../runtime';
import { spacing } from '../../../theme';
import { usePurchaseFormat } from '../../purchases/usePurchaseFormat';
import { usePurchases } from '../../purchases/usePurchases';
import { PriceChart } from './PriceChart';
import { findBestPrice, findBestUnitPrice } from './priceStatistics';

/** Premium: the best price and the price history. */
export function PriceInsights({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const { formatUnitPrice } = usePurchaseFormat();
  const currency = useCollection((state) => state.profile.currency);
  const purchases = usePurchases(product.id);
  const best = useMemo(() => findBestPrice(purchases, currency), [currency, purchases]);
  const bestPerUnit = useMemo(() => findBestUnitPrice(purchases, currency), [currency, purchases]);
  const excludedCount = purchases.filter((purchase) => purchase.currency !== currency).length;

  return (
    <Card>
      {best ? (
        <BestPrice purchase={best} />
      ) : (
        <View style={styles.placeholder}>
          <Text role="heading" variant="eyebrow" color="textMuted">
            {t('premium.features.bestPrice')}
          </Text>
          <Text variant="bodySmall">{t('premium.noBestPrice', { currency })}</Text>
        </View>
      )}
      {bestPerUnit && (
        <Banner
          icon="scale-balance"
          tone="primary"
          message={t('premium.bestUnitPrice', {
            unitPrice: formatUnitPrice(bestPerUnit),
            quantity: bestPerUnit.quantityLabel,
            store: bestPerUnit.store,
          })}
        />
      )}
      {best && <PriceChart purchases={purchases} bestPurchase={best} />}
      {excludedCount > 0 && (
        <Text variant="caption" color="textMuted">
          {t('premium.otherCurrencies', { count: excludedCount })}
        </Text>
      )}
    </Card>
  );
}

function BestPrice({ purchase }: { purchase: Purchase }): ReactNode {
  const { t } = useTranslation();
  const { formatPurchaseDate, formatPurchasePrice, formatUnitPrice } = usePurchaseFormat();

  return (
    <View accessible testID="best-price" style={styles.bestPrice}>
      <View>
        <Text variant="eyebrow" color="textMuted">
          {t('premium.features.bestPrice')}
        </Text>
        <View style={styles.amount}>
          <Text variant="display">{formatPurchasePrice(purchase)}</Text>
          <Text variant="caption" color="textMuted">
            {formatUnitPrice(purchase)}
          </Text>
        </View>
      </View>
      <View style={styles.origin}>
        <Text variant="rowTitle">{purchase.store}</Text>
        <Text variant="caption" color="textMuted">
          {formatPurchaseDate(purchase)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { gap: spacing.xs },
  bestPrice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  origin: { flexShrink: 1, paddingBottom: 2 },
});
