import { isEqual, pickBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Product, selectTags, useAccount } from '../../../runtime';
import { type ScreenProps, useAppNavigation } from '../../routes';
import { DeletedRecordScreen } from '../../shared/DeletedRecordScreen';
import { useProduct } from '../useProduct';
import { ProductForm } from './ProductForm';
import { toTagOption } from './tags/tagOptions';
import { useProductForm } from './useProductForm';

export function EditProductScreen({ route }: ScreenProps<'EditProduct'>): ReactNode {
  const product = useProduct(route.params.productId);
  return product ? <EditProductForm product={product} /> : <DeletedRecordScreen entity="product" />;
}

function EditProductForm({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { collection, actions } = useAccount();
  // Changes are measured against the product as it was opened, so a pull meanwhile is not undone.
  const [tags] = useState(() => selectTags(collection.getState(), product.tagIds));
  const [original] = useState({ ...product, tagIds: tags.map(({ id }) => id) });

  const form = useProductForm({
    defaultValues: {
      imageKey: original.imageKey,
      imageUrlRemote: original.imageUrlRemote,
      typedBarcode: '',
      name: original.name,
      brand: original.brand ?? '',
      rating: original.rating,
      tags: tags.map(toTagOption),
      notes: original.notes ?? '',
    },
    writeProduct: (fields) =>
      actions.updateProduct(
        product.id,
        pickBy(fields, (value, name) => !isEqual(value, original[name])),
      ),
    onSaved: () => navigation.goBack(),
  });

  return (
    <ProductForm
      title={t('productForm.editTitle')}
      form={form}
      readOnlyBarcode={original.barcode}
      hasSavedLookupData={original.lookupStatus === 'found'}
      onOpenProduct={({ id }) => navigation.push('ProductDetail', { productId: id })}
    />
  );
}
