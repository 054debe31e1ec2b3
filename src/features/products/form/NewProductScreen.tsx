import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner } from '../../../components';
import { type Product, useCollectionActions } from '../../../runtime';
import { canCreateProduct, FREE_PRODUCT_LIMIT } from '../../premium/productLimit';
import { useLimitStatus } from '../../premium/useLimitStatus';
import type { ScreenProps } from '../../routes';
import { ProductForm } from './ProductForm';
import { EMPTY_FORM_VALUES } from './productSchema';
import { useProductForm } from './useProductForm';

export function NewProductScreen({ navigation, route }: ScreenProps<'NewProduct'>): ReactNode {
  const { t } = useTranslation();
  const { barcode, isContinuousScan } = route.params ?? {};
  const actions = useCollectionActions();
  const isAtLimit = !canCreateProduct(useLimitStatus());
  const isFocused = useIsFocused();
  const isSaveDeferred = useRef(false);

  function deferSave(unsavedProductName: string): void {
    isSaveDeferred.current = true;
    Keyboard.dismiss();
    navigation.navigate('Paywall', { unsavedProductName });
  }

  function showProduct({ id: productId }: Product): void {
    if (isContinuousScan) navigation.popTo('Scanner', { productId });
    else navigation.replace('ProductDetail', { productId });
  }

  const form = useProductForm({
    defaultValues: EMPTY_FORM_VALUES,
    scannedBarcode: barcode,
    onSaveBlocked: isAtLimit ? deferSave : undefined,
    writeProduct: actions.createProduct,
    onSaved: showProduct,
  });

  const resumeDeferredSave = useEffectEvent(() => {
    if (isSaveDeferred.current && !isAtLimit) void form.submitForm();
    isSaveDeferred.current = false;
  });

  // The form regains the focus when the Paywall closes.
  useEffect(() => {
    if (isFocused) resumeDeferredSave();
  }, [isFocused]);

  return (
    <ProductForm
      title={t('productForm.newTitle')}
      form={form}
      readOnlyBarcode={barcode?.lookupCode ?? null}
      onOpenProduct={showProduct}
      banner={
        isAtLimit &&
        !form.isSaving && (
          <Banner
            icon="crown-outline"
            tone="warning"
            message={t('productForm.limitReached', { limit: FREE_PRODUCT_LIMIT })}
            action={{
              label: t('productForm.getPremium'),
              onPress: () => navigation.navigate('Paywall'),
            }}
          />
        )
      }
    />
  );
}
