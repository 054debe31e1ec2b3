import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components';
import { type Product, useCollection } from '../../../runtime';
import { useAppNavigation } from '../../routes';
import { listAlternatives } from './listAlternatives';
import { RatedProductRow } from './RatedProductRow';

export function AlternativesSection({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const collection = useCollection((state) => state);
  const alternatives = useMemo(() => listAlternatives(collection, product), [collection, product]);
  if (alternatives.length === 0) return null;

  return (
    <ListGroup title={t('detail.alternatives')}>
      {alternatives.map((alternative) => (
        <RatedProductRow
          key={alternative.id}
          product={alternative}
          onPress={() => navigation.push('ProductDetail', { productId: alternative.id })}
        />
      ))}
    </ListGroup>
  );
}
