import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputInstance, View } from 'react-native';

import { Chip, Text, useToast } from '../../../components';
import { type Product, type Purchase, useCollectionActions } from '../../../runtime';
import { spacing } from '../../../theme';
import { getDefaultQuantityLabel } from '../../purchases/purchaseHistory';
import { buildPurchaseSchema } from '../../purchases/purchaseSchema';
import { usePurchaseFormat } from '../../purchases/usePurchaseFormat';
import { usePurchases } from '../../purchases/usePurchases';
import { useSave } from '../../shared/useSave';
import { SubmitField } from '../SubmitField';
import type { Trip } from './TripSheet';
import type { PriceDraft } from './usePriceDraft';

interface PriceEntryProps {
  product: Product;
  trip: Trip;
  draft: PriceDraft;
  onEditTrip(): void;
}

/** Records a purchase of `product`. It stays mounted between products, so the keyboard stays open. */
export function PriceEntry({ product, trip, draft, onEditTrip }: PriceEntryProps): ReactNode {
  const { t } = useTranslation();
  const actions = useCollectionActions();
  const save = useSave();
  const showToast = useToast();
  const { formatPurchaseDate, formatPurchasePrice, formatUnitPrice } = usePurchaseFormat();
  const purchases = usePurchases(product.id);
  const inputRef = useRef<TextInputInstance>(null);

  const quantityLabel = getDefaultQuantityLabel(product, purchases);
  const result = buildPurchaseSchema(t).safeParse({ ...trip, price: draft.text, quantityLabel });
  const quantityDetails = [quantityLabel, result.data && formatUnitPrice(result.data)].filter(
    Boolean,
  );
  const tripSummary = [trip.store, formatPurchaseDate(trip), trip.currency].join(' · ');

  function confirmPurchase(purchase: Purchase): void {
    draft.setText('');
    showToast({
      message: t('scanner.price.saved', { price: formatPurchasePrice(purchase) }),
      action: { label: t('common.undo'), onPress: () => save(actions.deletePurchase(purchase.id)) },
    });
  }

  async function savePrice(): Promise<void> {
    inputRef.current?.focus();
    if (!result.success) {
      draft.setError(result.error.issues[0]?.message);
      return;
    }
    await save(
      actions.createPurchase({ ...result.data, productId: product.id }).then(confirmPurchase),
    );
  }

  return (
    <View style={styles.entry}>
      <View style={styles.heading}>
        <Text variant="label">{t('purchases.price')}</Text>
        <View style={styles.trip}>
          <Chip
            label={tripSummary}
            accessibilityLabel={t('scanner.trip.change', { trip: tripSummary })}
            icon="storefront-outline"
            trailingIcon="chevron-down"
            onPress={onEditTrip}
          />
        </View>
      </View>
      <SubmitField
        ref={inputRef}
        label={t('purchases.price')}
        placeholder={t('purchases.pricePlaceholder')}
        inputMode="decimal"
        autoFocus
        value={draft.text}
        onChangeText={draft.setText}
        error={draft.error}
        trailing={
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.quantity}>
            {quantityDetails.join(' · ')}
          </Text>
        }
        submitIcon="check"
        submitLabel={t('scanner.price.save')}
        onSubmit={savePrice}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  trip: { flex: 1, alignItems: 'flex-end' },
  quantity: { maxWidth: '60%' },
});
