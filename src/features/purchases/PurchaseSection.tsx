import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../components';
import type { Product } from '../../runtime';
import { useAppNavigation } from '../routes';
import { PurchaseRow } from './PurchaseRow';
import { usePurchases } from './usePurchases';

const PREVIEW_COUNT = 4;

/** The latest purchases on Detail, with a link to the rest. */
export function PurchaseSection({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const purchases = usePurchases(product.id);

  return (
    <ListGroup title={t('purchases.title')}>
      {purchases.length === 0 && <NoPurchasesRow />}
      {purchases.slice(0, PREVIEW_COUNT).map((purchase) => (
        <PurchaseRow key={purchase.id} purchase={purchase} />
      ))}
      {purchases.length > PREVIEW_COUNT && (
        <ListRow
          icon="history"
          tone="neutral"
          title={t('purchases.showAll', { total: purchases.length })}
          onPress={() => navigation.navigate('Purchases', { productId: product.id })}
        />
      )}
    </ListGroup>
  );
}

export function NoPurchasesRow(): ReactNode {
  const { t } = useTranslation();

  return (
    <ListRow
      icon="receipt-text-outline"
      tone="neutral"
      title={t('purchases.emptyTitle')}
      subtitle={t('purchases.emptyMessage')}
    />
  );
}
