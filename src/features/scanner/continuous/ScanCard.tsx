import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, Card, Icon, Text, Touchable } from '../../../components';
import type { Product } from '../../../runtime';
import { radii, sizes, spacing } from '../../../theme';
import { ProductSummary } from '../../products/ProductSummary';
import { RATING_STYLES } from '../../rating/ratings';
import { LatestPrice } from '../LatestPrice';
import { RatingBanner } from '../RatingBanner';

interface ScanCardProps {
  product: Product;
  onOpen(): void;
  /** Undefined hides the control. */
  onDismiss: (() => void) | undefined;
  /** Undefined hides the control. */
  onAddPrice: (() => void) | undefined;
}

/** The scanned product over the live camera. It scrolls where the keyboard leaves too little room. */
export function ScanCard({ product, onOpen, onDismiss, onAddPrice }: ScanCardProps): ReactNode {
  const { t } = useTranslation();
  const dismissButton = onDismiss && (
    <Touchable
      accessibilityRole="button"
      aria-label={t('scanner.card.dismiss')}
      onPress={onDismiss}
      style={styles.dismissButton}
    >
      <Icon name="close" color={RATING_STYLES[product.rating].onFill} />
    </Touchable>
  );

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <Card isFlush style={styles.card}>
        <RatingBanner product={product} isCompact trailing={dismissButton} />
        <Touchable accessibilityRole="button" onPress={onOpen} style={styles.body}>
          <ProductSummary product={product} />
          <LatestPrice productId={product.id} />
          {product.notes ? (
            <Text variant="bodySmall" numberOfLines={2}>
              {product.notes}
            </Text>
          ) : null}
        </Touchable>
        {onAddPrice && (
          <Button
            label={t('scanner.card.addPrice')}
            icon="plus"
            variant="soft"
            isCompact
            onPress={onAddPrice}
            style={styles.addPriceButton}
          />
        )}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    borderRadius: radii.lg,
  },
  card: { borderWidth: 0 },
  dismissButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginHorizontal: -spacing.md,
  },
  body: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  addPriceButton: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
