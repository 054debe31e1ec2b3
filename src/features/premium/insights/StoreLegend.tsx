import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import { Text, Touchable } from '../../../components';
import { formatRelativeTime } from '../../../i18n/format';
import { useLanguage } from '../../../i18n/LanguageProvider';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { getToday } from '../../purchases/calendarDate';
import { toCents } from '../../purchases/money';
import { PurchasePrice } from '../../purchases/PurchaseRow';
import type { StoreHistory } from './priceStatistics';
import { SeriesLine } from './SeriesLine';

const SAMPLE_LINE = [
  { x: 0, y: 7 },
  { x: 32, y: 7 },
];
const SAMPLE_MARKER = [{ x: 16, y: 7 }];

interface StoreLegendProps {
  histories: StoreHistory[];
  highlightedHistory: StoreHistory | undefined;
  onHighlight(storeKey: string | null): void;
}

/** The chart's legend, which also gives each store's latest price and its age, cheapest first. */
export function StoreLegend({
  histories,
  highlightedHistory,
  onHighlight,
}: StoreLegendProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const today = getToday();
  const entries = histories.map((history, index) => ({
    ...history,
    index,
    isHighlighted: history === highlightedHistory,
  }));

  return (
    <View>
      <Text role="heading" variant="eyebrow" color="textMuted" style={styles.heading}>
        {t('premium.latestPrices')}
      </Text>
      {sortBy(entries, [({ latestPurchase }) => toCents(latestPurchase.price)]).map(
        ({ storeKey, latestPurchase, index, isHighlighted }) => (
          <Touchable
            key={storeKey}
            role="checkbox"
            aria-checked={isHighlighted}
            accessibilityHint={t('premium.highlightHint')}
            onPress={() => onHighlight(isHighlighted ? null : storeKey)}
            style={[styles.row, isHighlighted && styles.highlightedRow]}
          >
            <Svg aria-hidden width={32} height={14}>
              <SeriesLine seriesIndex={index} points={SAMPLE_LINE} markerPoints={SAMPLE_MARKER} />
            </Svg>
            <View style={styles.store}>
              <Text variant="label">{latestPurchase.store}</Text>
              <Text variant="caption" color="textMuted">
                {latestPurchase.date >= today
                  ? t('purchases.today')
                  : formatRelativeTime(latestPurchase.date, today, language)}
              </Text>
            </View>
            <PurchasePrice purchase={latestPurchase} />
          </Touchable>
        ),
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  heading: { marginBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  highlightedRow: { backgroundColor: colors.surfaceMuted },
  store: { flex: 1 },
}));
