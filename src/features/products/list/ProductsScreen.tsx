import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Logo, Screen, TabHeader } from '../../../components';
import { useCollection, useSyncStatus } from '../../../runtime';
import { AddProductButton } from './AddProductButton';
import { FirstSyncFailure, NoProducts } from './EmptyStates';
import { LimitCounter } from './LimitCounter';
import { ProductList } from './ProductList';
import { ProductListSkeleton } from './ProductListSkeleton';

const CONTENT_WITHOUT_PRODUCTS = {
  pending: ProductListSkeleton,
  failed: FirstSyncFailure,
  done: NoProducts,
};

export function ProductsScreen(): ReactNode {
  const { t } = useTranslation();
  const hasProducts = useCollection((state) => state.products.size > 0);
  const firstSync = useSyncStatus((status) => status.firstSync);
  const Content = hasProducts ? ProductList : CONTENT_WITHOUT_PRODUCTS[firstSync];

  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.products')}
          leading={<Logo size={32} />}
          trailing={(hasProducts || firstSync === 'done') && <LimitCounter />}
        />
      }
      floatingAction={Content !== NoProducts && <AddProductButton />}
      isScrollable={!hasProducts}
    >
      <Content />
    </Screen>
  );
}
