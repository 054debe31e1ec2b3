import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import { spacing } from '../../theme';
import { usePurchaseFormat } from './usePurchaseFormat';
import { usePurchases } from './usePurchases';

interface LatestPriceProps {
  productId: string;
  /** Shown for a product without purchases. */
  placeholder?: string;
}

/** What the user last paid, where and when. */
export function LatestPrice({ productId, placeholder }: LatestPriceProps): ReactNode {
  const { t } = useTranslation();
  const { formatPurchaseDate, formatPurchasePrice } = usePurchaseFormat();
  const [purchase] = usePurchases(productId);
  if (!purchase) {
    return placeholder ? (
      <Text variant="bodySmall" color="textMuted">
        {placeholder}
      </Text>
    ) : null;
  }

  return (
    <View accessible style={styles.line}>
      <Text variant="rowTitle">
        {t('purchases.latestPrice', { price: formatPurchasePrice(purchase) })}
      </Text>
      <Text variant="caption" color="textMuted" style={styles.origin}>
        {`${purchase.store} · ${formatPurchaseDate(purchase)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  origin: { flexShrink: 1 },
});
