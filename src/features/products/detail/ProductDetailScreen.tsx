import { type ReactNode, useDeferredValue, useState } from 'react';

import { Screen } from '../../../components';
import { type Product, useIsPremium } from '../../../runtime';
import { ContributionSection } from '../../contribution/ContributionSection';
import { LookupSection } from '../../lookup/LookupSection';
import { LockedSections } from '../../premium/insights/LockedSections';
import { NutritionSections } from '../../premium/insights/NutritionSections';
import { PriceInsights } from '../../premium/insights/PriceInsights';
import { PurchaseSection } from '../../purchases/PurchaseSection';
import { RatingBanner } from '../../rating/RatingBanner';
import type { ScreenProps } from '../../routes';
import { DeletedRecordScreen } from '../../shared/DeletedRecordScreen';
import { SyncErrorBanner } from '../../syncStatus/SyncErrorBanner';
import { useProduct } from '../useProduct';
import { AlternativesSection } from './AlternativesSection';
import { BarcodeCaption } from './BarcodeCaption';
import { DetailFooter } from './DetailFooter';
import { DetailHeader } from './DetailHeader';
import { ProductOverview } from './ProductOverview';

// The scroll offsets at which the product's name has left the view.
const NAME_OFFSET = 70;
const NAME_OFFSET_BELOW_BANNER = 165;

export function ProductDetailScreen({ route }: ScreenProps<'ProductDetail'>): ReactNode {
  const { productId, isScanResult } = route.params;
  const product = useProduct(productId);
  const nameOffset = isScanResult ? NAME_OFFSET_BELOW_BANNER : NAME_OFFSET;
  const [isNameScrolledAway, setIsNameScrolledAway] = useState(false);
  // After a scan, the first frame holds only the answer, whose cost does not grow with the data.
  const areSectionsRendered = useDeferredValue(true, !isScanResult);
  if (!product) return <DeletedRecordScreen entity="product" />;

  return (
    <Screen
      header={<DetailHeader product={product} hasTitle={isNameScrolledAway} />}
      onScroll={(offset) => setIsNameScrolledAway(offset > nameOffset)}
      footer={<DetailFooter productId={product.id} />}
    >
      {isScanResult && <RatingBanner product={product} />}
      <ProductOverview product={product} />
      {areSectionsRendered && <DetailSections product={product} />}
    </Screen>
  );
}

function DetailSections({ product }: { product: Product }): ReactNode {
  const isPremium = useIsPremium();

  return (
    <>
      <SyncErrorBanner productId={product.id} />
      <AlternativesSection product={product} />
      {isPremium && <PriceInsights product={product} />}
      <PurchaseSection product={product} />
      {isPremium ? <NutritionSections product={product} /> : <LockedSections />}
      <LookupSection product={product} />
      <ContributionSection product={product} />
      {product.barcode ? <BarcodeCaption barcode={product.barcode} /> : null}
    </>
  );
}
