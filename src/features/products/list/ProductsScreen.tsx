import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Logo, Screen, TabHeader } from '../../../components';
import { useCollection, useSyncStatus } from '../../../runtime';
import type { TabScreenProps } from '../../routes';
import { AddProductButton } from './AddProductButton';
import { FirstSyncFailure, NoProducts } from './EmptyStates';
import { LimitCounter } from './LimitCounter';
import { ProductList } from './ProductList';
import { ProductListSkeleton } from './ProductListSkeleton';

const CONTENT_WITHOUT_PRODUCTS = {
  pending: <ProductListSkeleton />,
  failed: <FirstSyncFailure />,
  done: <NoProducts />,
};

export function ProductsScreen({ navigation, route }: TabScreenProps<'Products'>): ReactNode {
  const { t } = useTranslation();
  const hasProducts = useCollection((state) => state.products.size > 0);
  const firstSync = useSyncStatus((status) => status.firstSync);
  const routeTagId = route.params?.tagId;

  // Removing the parameter lets a later navigation with the same tag apply it again.
  useEffect(() => {
    if (routeTagId) navigation.setParams({ tagId: undefined });
  }, [navigation, routeTagId]);

  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.products')}
          leading={<Logo size={32} />}
          trailing={(hasProducts || firstSync === 'done') && <LimitCounter />}
        />
      }
      floatingAction={(hasProducts || firstSync !== 'done') && <AddProductButton />}
      isScrollable={!hasProducts}
    >
      {hasProducts ? <ProductList routeTagId={routeTagId} /> : CONTENT_WITHOUT_PRODUCTS[firstSync]}
    </Screen>
  );
}
