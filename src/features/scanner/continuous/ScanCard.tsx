import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button, Divider, Icon, Text, Touchable } from '../../../components';
import type { Product } from '../../../runtime';
import { sizes, spacing } from '../../../theme';
import { ProductSummary } from '../../products/ProductSummary';
import { LatestPrice } from '../../purchases/LatestPrice';
import { RatingBanner } from '../../rating/RatingBanner';
import { RATING_STYLES } from '../../rating/ratings';

interface ScanCardProps {
  product: Product;
  onOpen(): void;
  /** Undefined hides the control. */
  onDismiss: (() => void) | undefined;
  /** Undefined hides the control. */
  onAddPrice: (() => void) | undefined;
}

/** The scanned product over the live camera. It collapses above the keyboard, to leave room to aim. */
export function ScanCard({ product, onOpen, onDismiss, onAddPrice }: ScanCardProps): ReactNode {
  const { t } = useTranslation();
  const isCollapsed = useKeyboardState((keyboard) => keyboard.isVisible);
  const dismissButton = onDismiss && (
    <Touchable
      aria-label={t('scanner.card.dismiss')}
      onPress={onDismiss}
      style={styles.dismissButton}
    >
      <Icon name="close" color={RATING_STYLES[product.rating].onFill} />
    </Touchable>
  );

  return (
    <>
      <RatingBanner
        product={product}
        subtitle={isCollapsed ? product.name : undefined}
        isCompact
        trailing={dismissButton}
      />
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
        style={styles.scrollView}
      >
        {!isCollapsed && (
          <Touchable onPress={onOpen} style={styles.row}>
            <View style={styles.column}>
              <ProductSummary product={product} />
              {product.notes ? (
                <Text variant="bodySmall" numberOfLines={2}>
                  {product.notes}
                </Text>
              ) : null}
            </View>
            <Icon name="chevron-right" color="textMuted" />
          </Touchable>
        )}
        <View style={styles.row}>
          <View style={styles.column}>
            <LatestPrice productId={product.id} placeholder={t('scanner.price.none')} />
          </View>
          {onAddPrice && (
            <Button
              label={t('scanner.card.addPrice')}
              icon="plus"
              variant="soft"
              isCompact
              onPress={onAddPrice}
            />
          )}
        </View>
      </ScrollView>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  dismissButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginHorizontal: -10,
  },
  scrollView: { flexGrow: 0 },
  body: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { flex: 1, gap: spacing.sm },
});
