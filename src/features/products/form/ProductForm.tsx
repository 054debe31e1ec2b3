import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Header, Screen } from '../../../components';
import type { Product } from '../../../runtime';
import { spacing, useIsNarrowLayout } from '../../../theme';
import { LookupCredit } from '../../lookup/LookupCredit';
import { FormTextField } from '../../shared/FormTextField';
import { BarcodeSummary } from './BarcodeSummary';
import { OwnedProductCard } from './OwnedProductCard';
import { PhotoField, PhotoHint } from './photo/PhotoField';
import { ProductFields } from './ProductFields';
import type { ProductFormController } from './useProductForm';

interface ProductFormProps {
  title: string;
  form: ProductFormController;
  /** A scanned or saved barcode. Without one, the form has a field for typing it. */
  readOnlyBarcode: string | null;
  hasSavedLookupData?: boolean;
  banner?: ReactNode;
  /** Leads to the product that already has the barcode. */
  onOpenProduct(product: Product): void;
}

export function ProductForm({
  title,
  form,
  readOnlyBarcode,
  hasSavedLookupData = false,
  banner,
  onOpenProduct,
}: ProductFormProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const [isImportingPhoto, setIsImportingPhoto] = useState(false);
  const { control, lookup, ownedProduct, isSaving, submitForm, scrollRef, trackField } = form;
  const hasLookupData = hasSavedLookupData || lookup?.state.status === 'found';
  const barcode = readOnlyBarcode ?? lookup?.lookupCode;

  const footer = ownedProduct ? (
    <Button label={t('productForm.openProduct')} onPress={() => onOpenProduct(ownedProduct)} />
  ) : (
    <Button
      label={t('common.save')}
      isLoading={isSaving || isImportingPhoto}
      onPress={submitForm}
    />
  );

  return (
    <Screen
      header={<Header title={title} dismissal="close" />}
      footer={footer}
      scrollRef={scrollRef}
    >
      {banner}
      <View style={[styles.summary, !isNarrow && styles.horizontalSummary]}>
        <PhotoField
          control={control}
          isImporting={isImportingPhoto}
          onImportingChange={setIsImportingPhoto}
        />
        <View style={styles.summaryText}>
          {barcode ? <BarcodeSummary barcode={readOnlyBarcode} lookup={lookup} /> : <PhotoHint />}
        </View>
      </View>
      {!readOnlyBarcode && (
        <View onLayout={trackField('typedBarcode')}>
          <FormTextField
            control={control}
            name="typedBarcode"
            label={t('productForm.barcode')}
            placeholder={t('scanner.manualEntry.placeholder')}
            icon="barcode"
            inputMode="numeric"
            autoComplete="off"
          />
        </View>
      )}
      {ownedProduct && <OwnedProductCard product={ownedProduct} />}
      <ProductFields control={control} trackField={trackField} />
      {hasLookupData && barcode ? <LookupCredit barcode={barcode} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  horizontalSummary: { flexDirection: 'row', alignItems: 'center' },
  summaryText: { flexShrink: 1 },
});
