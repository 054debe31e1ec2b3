import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ListGroup,
  ListRow,
  Spinner,
  useAnnouncement,
  usePendingAction,
  useToast,
} from '../../components';
import { type Product, useCollectionActions } from '../../runtime';
import { useAppNavigation } from '../routes';
import { useSave } from '../shared/useSave';
import { hasBarcode, type ProductWithBarcode } from './lookupCandidates';
import { getDismissalChanges } from './lookupChanges';
import type { NotFoundCause } from './lookupClient';
import { LookupCredit } from './LookupCredit';
import { useProductLookup } from './useLookup';

/** Credits and removes a saved product's looked-up data, or offers to look it up again. */
export function LookupSection({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  if (!hasBarcode(product)) return null;
  const status = product.lookupStatus ?? 'none';

  return (
    <View>
      <ListGroup title={t('lookup.sectionTitle')}>
        {status === 'found' ? (
          <RemoveDataRow product={product} />
        ) : (
          <RetryLookupRow product={product} statusText={t(`lookup.savedStatus.${status}`)} />
        )}
      </ListGroup>
      {status === 'found' && <LookupCredit barcode={product.barcode} />}
    </View>
  );
}

function RemoveDataRow({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actions = useCollectionActions();
  const save = useSave();
  const showToast = useToast();

  async function removeData(): Promise<void> {
    if (!(await save(actions.updateProduct(product.id, getDismissalChanges(product))))) return;
    showToast({
      message: t('lookup.removed'),
      action: {
        label: t('lookup.edit'),
        onPress: () => navigation.navigate('EditProduct', { productId: product.id }),
      },
    });
  }

  return (
    <ListRow
      icon="database-remove-outline"
      title={t('lookup.wrongProduct')}
      subtitle={t('lookup.removeData')}
      trailing={null}
      onPress={removeData}
    />
  );
}

interface RetryLookupRowProps {
  product: ProductWithBarcode;
  /** Shown until the first retry. */
  statusText: string;
}

function RetryLookupRow({ product, statusText }: RetryLookupRowProps): ReactNode {
  const { t } = useTranslation();
  const lookUpProduct = useProductLookup('interactive');
  const save = useSave();
  const showToast = useToast();
  const [cause, setCause] = useState<NotFoundCause | null>(null);
  const causeText = cause && t(`lookup.causes.${cause}`);
  useAnnouncement(causeText);

  async function runLookup(): Promise<void> {
    setCause(null);
    const result = await lookUpProduct(product);
    if (result.status === 'found') showToast({ message: t('lookup.status.found') });
    else setCause(result.cause);
  }

  const [retryLookup, isLoading] = usePendingAction(() => save(runLookup()));

  return (
    <ListRow
      icon="database-search-outline"
      title={t('lookup.retry')}
      subtitle={isLoading ? t('lookup.status.loading') : (causeText ?? statusText)}
      trailing={isLoading ? <Spinner /> : null}
      onPress={retryLookup}
    />
  );
}
