import { zodResolver } from '@hookform/resolvers/zod';
import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type NewProduct,
  type Product,
  useCollection,
  useCollectionActions,
} from '../../../runtime';
import { findOwnedProduct } from '../../scanner/barcodeMatching';
import { parseBarcode, type ParsedBarcode } from '../../scanner/parseBarcode';
import { useSave } from '../../shared/useSave';
import { useUnsavedChangesGuard } from '../../shared/useUnsavedChangesGuard';
import {
  buildProductSchema,
  type ProductFormOutput,
  type ProductFormValues,
} from './productSchema';
import { type ErrorScrolling, useErrorScrolling } from './useErrorScrolling';
import { type FormLookup, toLookupFields, useFormLookup } from './useFormLookup';

export type ProductFormControl = Control<ProductFormValues, unknown, ProductFormOutput>;

interface ProductFormOptions {
  defaultValues: ProductFormValues;
  scannedBarcode?: ParsedBarcode;
  /** When set, a valid form is handed to it instead of being saved. */
  onSaveBlocked?(productName: string): void;
  writeProduct(fields: NewProduct): Promise<Product>;
  onSaved(product: Product): void;
}

export interface ProductFormController extends Omit<ErrorScrolling, 'scrollToFirstError'> {
  control: ProductFormControl;
  lookup: FormLookup | null;
  /** The product that already has the scanned or typed barcode. */
  ownedProduct: Product | undefined;
  /** Stays true after a successful save, while the screen closes. */
  isSaving: boolean;
  submitForm(): Promise<void>;
}

/** The state and the rules that New Product and Edit Product share. */
export function useProductForm({
  defaultValues,
  scannedBarcode,
  onSaveBlocked,
  writeProduct,
  onSaved,
}: ProductFormOptions): ProductFormController {
  const { t } = useTranslation();
  const actions = useCollectionActions();
  const save = useSave();
  const [isSaving, setIsSaving] = useState(false);
  const { scrollToFirstError, ...scrolling } = useErrorScrolling();
  const form = useForm({
    resolver: zodResolver(buildProductSchema(t)),
    defaultValues,
    shouldFocusError: false,
  });
  const { control, formState, handleSubmit } = form;

  const typedBarcode = parseBarcode(useWatch({ control, name: 'typedBarcode' }));
  const barcode = scannedBarcode ?? ('error' in typedBarcode ? undefined : typedBarcode);
  const ownedProduct = useCollection((state) =>
    barcode && !isSaving ? findOwnedProduct(state, barcode) : undefined,
  );
  const lookup = useFormLookup(form, ownedProduct ? undefined : barcode);

  // A barcode that leads to an owned product is not lost by opening that product.
  const markSaved = useUnsavedChangesGuard(
    Object.keys(formState.dirtyFields).some((name) => name !== 'typedBarcode' || !ownedProduct),
  );

  async function writeForm({ typedBarcode, tags, ...fields }: ProductFormOutput): Promise<void> {
    const tagIds = await Promise.all(
      tags.map(async ({ id, name }) => id ?? (await actions.createTag(name)).id),
    );
    const product = await writeProduct({
      barcode: barcode?.lookupCode,
      ...(lookup && toLookupFields(lookup.state)),
      ...fields,
      tagIds: uniq(tagIds),
    });
    markSaved();
    onSaved(product);
  }

  async function saveForm(output: ProductFormOutput): Promise<void> {
    if (onSaveBlocked) return onSaveBlocked(output.name);
    setIsSaving(true);
    if (!(await save(writeForm(output)))) setIsSaving(false);
  }

  return {
    ...scrolling,
    control,
    lookup,
    ownedProduct,
    isSaving,
    submitForm: handleSubmit(saveForm, scrollToFirstError),
  };
}
