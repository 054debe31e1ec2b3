import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { Circle, Svg } from 'react-native-svg';

import { formatPrice } from '../../../i18n/format';
import { useLanguage } from '../../../i18n/LanguageProvider';
import type { Purchase } from '../../../runtime';
import { spacing, useTheme } from '../../../theme';
import { ChartAxes, DATE_LABEL_WIDTH } from './ChartAxes';
import { computeChartLayout, findNearestPoint } from './chartLayout';
import type { StoreHistory } from './priceStatistics';
import { SeriesLine } from './SeriesLine';

const PLOT_HEIGHT = 168;
const LABEL_CHARACTER_WIDTH = 6.5;
const DENSE_POINT_COUNT = 40;

interface PricePlotProps {
  histories: StoreHistory[];
  /** Sets the currency and the width of the price labels. */
  highestPurchase: Purchase;
  highlightedHistory: StoreHistory | undefined;
  selectedPurchaseId: string | null;
  onSelect(purchaseId: string): void;
  accessibilityLabel: string;
}

export function PricePlot({
  histories,
  highestPurchase: { price: highestPrice, currency },
  highlightedHistory,
  selectedPurchaseId,
  onSelect,
  accessibilityLabel,
}: PricePlotProps): ReactNode {
  const { colors } = useTheme();
  const language = useLanguage();
  const [width, setWidth] = useState(0);
  // One character spare, since the top tick can have a digit more than the highest price.
  const gridLeft =
    (formatPrice(highestPrice, currency, language).length + 1) * LABEL_CHARACTER_WIDTH;

  const layout = useMemo(() => {
    const area = {
      left: gridLeft + spacing.md,
      right: width - spacing.md,
      top: spacing.md,
      bottom: PLOT_HEIGHT - spacing.xl - spacing.xs,
    };
    const maxDateTickCount = Math.max(2, Math.floor((area.right - area.left) / DATE_LABEL_WIDTH));
    return computeChartLayout(histories, area, maxDateTickCount);
  }, [gridLeft, histories, width]);

  const isDimmed = (index: number): boolean =>
    highlightedHistory !== undefined && histories[index] !== highlightedHistory;
  const activePoints = layout.series.filter((_points, index) => !isDimmed(index)).flat();
  const selectedPoint = activePoints.find(({ purchase }) => purchase.id === selectedPurchaseId);
  const tapGesture = useTapGesture({
    runOnJS: true,
    onActivate: (event) => {
      const point = findNearestPoint(activePoints, event);
      if (point) onSelect(point.purchase.id);
    },
  });

  return (
    <GestureDetector gesture={tapGesture}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.plot}
      >
        {width > 0 && (
          <>
            <ChartAxes layout={layout} currency={currency} gridLeft={gridLeft} width={width} />
            <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
              {selectedPoint && (
                <Circle
                  cx={selectedPoint.x}
                  cy={selectedPoint.y}
                  r={10}
                  fill={colors.surfaceMuted}
                  stroke={colors.text}
                />
              )}
              {layout.series.map((points, index) => (
                <SeriesLine
                  key={index}
                  seriesIndex={index}
                  points={points}
                  markerRadius={
                    activePoints.length > DENSE_POINT_COUNT || isDimmed(index) ? 1.8 : 4
                  }
                  isDimmed={isDimmed(index)}
                />
              ))}
            </Svg>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ plot: { height: PLOT_HEIGHT } });
