import { zodResolver } from '@hookform/resolvers/zod';
import { pickBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Header, IconButton, Screen, useToast } from '../../components';
import { useLanguage } from '../../i18n/LanguageProvider';
import type { Language } from '../../i18n/resources';
import { type Product, type Purchase, useCollection, useCollectionActions } from '../../runtime';
import { ProductSummary } from '../products/ProductSummary';
import { useProduct } from '../products/useProduct';
import { type ScreenProps, useAppNavigation } from '../routes';
import { DeletedRecordScreen } from '../shared/DeletedRecordScreen';
import { useSave } from '../shared/useSave';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';
import { getToday } from './calendarDate';
import { PurchaseFields } from './PurchaseFields';
import { getDefaultQuantityLabel } from './purchaseHistory';
import {
  buildPurchaseSchema,
  type PurchaseFormOutput,
  type PurchaseFormValues,
} from './purchaseSchema';
import { getDefaultStore, getKnownSpelling } from './recentStores';
import { usePurchases, useRecentStores } from './usePurchases';

export function PurchaseFormScreen({ route }: ScreenProps<'PurchaseForm'>): ReactNode {
  const { productId, purchaseId } = route.params;
  const product = useProduct(productId);
  const purchases = usePurchases(productId);
  // Changes are measured against the purchase as it was opened, so a pull meanwhile is not undone.
  const [original] = useState(() => purchases.find(({ id }) => id === purchaseId));

  if (!product) return <DeletedRecordScreen entity="product" />;
  if (purchaseId && !original) return <DeletedRecordScreen entity="purchase" />;
  return <PurchaseForm product={product} purchases={purchases} original={original} />;
}

interface PurchaseFormProps {
  product: Product;
  purchases: Purchase[];
  /** Undefined for a new purchase. */
  original: Purchase | undefined;
}

function PurchaseForm({ product, purchases, original }: PurchaseFormProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const actions = useCollectionActions();
  const save = useSave();
  const showToast = useToast();
  const recentStores = useRecentStores();
  const profileCurrency = useCollection((state) => state.profile.currency);

  const form = useForm({
    resolver: zodResolver(buildPurchaseSchema(t)),
    defaultValues: original
      ? toFormValues(original, language)
      : {
          price: '',
          currency: profileCurrency,
          store: getDefaultStore(recentStores, getToday()),
          date: getToday(),
          quantityLabel: getDefaultQuantityLabel(product, purchases),
        },
  });
  const markSaved = useUnsavedChangesGuard(form.formState.isDirty);

  function closeForm(): void {
    markSaved();
    navigation.goBack();
  }

  async function savePurchase(fields: PurchaseFormOutput): Promise<void> {
    const write = original
      ? actions.updatePurchase(
          original.id,
          pickBy(fields, (value, name) => value !== original[name]),
        )
      : actions.createPurchase({
          ...fields,
          productId: product.id,
          store: getKnownSpelling(recentStores, fields.store),
        });
    if (await save(write)) closeForm();
  }

  async function deletePurchase(purchase: Purchase): Promise<void> {
    const latestVersion = purchases.find(({ id }) => id === purchase.id) ?? purchase;
    if (!(await save(actions.deletePurchase(purchase.id)))) return;
    closeForm();
    showToast({
      message: t('purchases.deleted'),
      action: {
        label: t('common.undo'),
        onPress: () => save(actions.restorePurchase(latestVersion)),
      },
    });
  }

  return (
    <Screen
      header={
        <Header
          title={original ? t('purchases.edit') : t('purchases.add')}
          dismissal="close"
          trailing={
            original && (
              <IconButton
                icon="trash-can-outline"
                label={t('purchases.delete')}
                onPress={() => deletePurchase(original)}
              />
            )
          }
        />
      }
      footer={<Button label={t('common.save')} onPress={form.handleSubmit(savePurchase)} />}
    >
      <ProductSummary product={product} />
      <PurchaseFields form={form} recentStores={recentStores} shouldFocusPrice={!original} />
    </Screen>
  );
}

function toFormValues(purchase: Purchase, language: Language): PurchaseFormValues {
  return {
    price: language === 'de' ? purchase.price.replace('.', ',') : purchase.price,
    currency: purchase.currency,
    store: purchase.store,
    date: purchase.date,
    quantityLabel: purchase.quantityLabel ?? '',
  };
}
