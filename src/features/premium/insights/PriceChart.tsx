import { maxBy } from 'es-toolkit';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Divider, Text } from '../../../components';
import type { Purchase } from '../../../runtime';
import { toCents } from '../../purchases/money';
import { usePurchaseFormat } from '../../purchases/usePurchaseFormat';
import { PricePlot } from './PricePlot';
import { groupByStore } from './priceStatistics';
import { StoreLegend } from './StoreLegend';

interface PriceChartProps {
  purchases: Purchase[];
  /** Also sets the chart's currency. */
  bestPurchase: Purchase;
}

export function PriceChart({ purchases, bestPurchase }: PriceChartProps): ReactNode {
  const { currency } = bestPurchase;
  const { t } = useTranslation();
  const { formatPurchaseDate, formatPurchasePrice } = usePurchaseFormat();
  const histories = useMemo(() => groupByStore(purchases, currency), [currency, purchases]);
  const [highlightedStoreKey, setHighlightedStoreKey] = useState<string | null>(null);
  const [selectedPurchaseId, setSelectedPurchaseId] = useState<string | null>(null);

  const plottedPurchases = histories.flatMap((history) => history.purchases);
  const highest = maxBy(plottedPurchases, ({ price }) => toCents(price));
  if (!highest || plottedPurchases.length < 2) {
    return <Banner icon="chart-line" message={t('premium.needsAnotherPurchase')} />;
  }

  const highlightedHistory = histories.find(({ storeKey }) => storeKey === highlightedStoreKey);
  const selected = plottedPurchases.find(({ id }) => id === selectedPurchaseId);

  return (
    <>
      <PricePlot
        histories={histories}
        highestPurchase={highest}
        bestPurchase={bestPurchase}
        highlightedHistory={highlightedHistory}
        selectedPurchaseId={selectedPurchaseId}
        onSelect={setSelectedPurchaseId}
        accessibilityLabel={t('premium.chartSummary', {
          count: histories.length,
          purchaseCount: plottedPurchases.length,
          lowest: formatPurchasePrice(bestPurchase),
          highest: formatPurchasePrice(highest),
        })}
      />
      {selected ? (
        <Text variant="label" align="center">
          {[formatPurchasePrice(selected), selected.store, formatPurchaseDate(selected)].join(
            ' · ',
          )}
        </Text>
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          {t('premium.chartHint')}
        </Text>
      )}
      <Divider />
      <StoreLegend
        histories={histories}
        highlightedHistory={highlightedHistory}
        onHighlight={(storeKey) => {
          setHighlightedStoreKey(storeKey);
          setSelectedPurchaseId(null);
        }}
      />
    </>
  );
}
