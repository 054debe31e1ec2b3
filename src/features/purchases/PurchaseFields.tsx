import type { ReactNode } from 'react';
import { FormProvider, useFormContext, type UseFormReturn, useWatch } from 'react-hook-form';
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

interface PurchaseFieldsProps {
  form: UseFormReturn<PurchaseFormValues, unknown, PurchaseFormOutput>;
  recentStores: RecentStore[];
  shouldFocusPrice: boolean;
}

export function PurchaseFields({
  form,
  recentStores,
  shouldFocusPrice,
}: PurchaseFieldsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <FormProvider {...form}>
      <FormTextField
        control={form.control}
        name="price"
        label={t('purchases.price')}
        placeholder={t('purchases.pricePlaceholder')}
        variant="amount"
        inputMode="decimal"
        autoFocus={shouldFocusPrice}
        trailing={<CurrencyChip />}
      />
      <StoreField recentStores={recentStores} />
      <DateField />
      <FormTextField
        control={form.control}
        name="quantityLabel"
        label={t('purchases.quantity')}
        placeholder={t('purchases.quantityPlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        trailing={<UnitPricePreview />}
      />
    </FormProvider>
  );
}

function UnitPricePreview(): ReactNode {
  const { formatUnitPrice } = usePurchaseFormat();
  const { control } = useFormContext<PurchaseFormValues>();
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
