import type { ReactNode } from 'react';
import { type Control, Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components';
import { FormTextField } from '../shared/FormTextField';
import { CurrencyChip } from './CurrencyChip';
import { DateField } from './DateField';
import { parsePrice } from './parsePrice';
import type { PurchaseFormOutput, PurchaseFormValues } from './purchaseSchema';
import type { RecentStore } from './recentStores';
import { StoreField } from './StoreField';
import { usePurchaseFormat } from './usePurchaseFormat';

type PurchaseFormControl = Control<PurchaseFormValues, unknown, PurchaseFormOutput>;

interface PurchaseFieldsProps {
  control: PurchaseFormControl;
  recentStores: RecentStore[];
  shouldFocusPrice: boolean;
}

export function PurchaseFields({
  control,
  recentStores,
  shouldFocusPrice,
}: PurchaseFieldsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        control={control}
        name="price"
        label={t('purchases.price')}
        placeholder={t('purchases.pricePlaceholder')}
        variant="amount"
        inputMode="decimal"
        autoFocus={shouldFocusPrice}
        trailing={
          <Controller
            control={control}
            name="currency"
            render={({ field }) => <CurrencyChip value={field.value} onChange={field.onChange} />}
          />
        }
      />
      <Controller
        control={control}
        name="store"
        render={({ field, fieldState }) => (
          <StoreField
            ref={field.ref}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            recentStores={recentStores}
          />
        )}
      />
      <Controller
        control={control}
        name="date"
        render={({ field }) => <DateField value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="quantityLabel"
        label={t('purchases.quantity')}
        placeholder={t('purchases.quantityPlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        trailing={<UnitPricePreview control={control} />}
      />
    </>
  );
}

function UnitPricePreview({ control }: { control: PurchaseFormControl }): ReactNode {
  const { formatUnitPrice } = usePurchaseFormat();
  const [priceText, currency, quantityLabel] = useWatch({
    control,
    name: ['price', 'currency', 'quantityLabel'],
  });
  const result = parsePrice(priceText);
  if ('error' in result) return null;

  return (
    <Text variant="caption" color="textMuted">
      {formatUnitPrice({ price: result.price, currency, quantityLabel })}
    </Text>
  );
}
