import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { Circle, Svg } from 'react-native-svg';

import type { Purchase } from '../../../runtime';
import { spacing, useTheme } from '../../../theme';
import { ChartAxes, useLabelSizes } from './ChartAxes';
import { computeChartLayout, findNearestPoint } from './chartLayout';
import type { StoreHistory } from './priceStatistics';
import { SeriesLine } from './SeriesLine';

const BASE_HEIGHT = 144;
const HEIGHT_PER_SERIES = 14;
const MAX_HEIGHT = 260;
/** With more points than this, markers would hide the lines, so only the latest keeps one. */
const DENSE_POINT_COUNT = 30;

interface PricePlotProps {
  histories: StoreHistory[];
  /** Sets the currency and the width of the price labels. */
  highestPurchase: Purchase;
  bestPurchase: Purchase;
  highlightedHistory: StoreHistory | undefined;
  selectedPurchaseId: string | null;
  onSelect(purchaseId: string): void;
  accessibilityLabel: string;
}

export function PricePlot({
  histories,
  highestPurchase,
  bestPurchase,
  highlightedHistory,
  selectedPurchaseId,
  onSelect,
  accessibilityLabel,
}: PricePlotProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const height = Math.min(BASE_HEIGHT + histories.length * HEIGHT_PER_SERIES, MAX_HEIGHT);
  const labelSizes = useLabelSizes(highestPurchase);
  const { priceWidth, dateWidth, height: labelHeight } = labelSizes;

  const layout = useMemo(() => {
    const area = {
      left: priceWidth + spacing.md,
      right: width - spacing.md,
      top: spacing.md,
      bottom: height - labelHeight * 2,
    };
    const maxDateTickCount = Math.max(2, Math.floor((area.right - area.left) / dateWidth));
    return computeChartLayout(histories, area, maxDateTickCount);
  }, [dateWidth, height, histories, labelHeight, priceWidth, width]);

  const isDimmed = (index: number): boolean =>
    highlightedHistory !== undefined && histories[index] !== highlightedHistory;
  const activePoints = layout.series.filter((_points, index) => !isDimmed(index)).flat();
  const isDense = activePoints.length > DENSE_POINT_COUNT;
  const bestPoint = activePoints.find(({ purchase }) => purchase === bestPurchase);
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
        style={{ height }}
      >
        {width > 0 && (
          <>
            <ChartAxes
              layout={layout}
              currency={highestPurchase.currency}
              labelSizes={labelSizes}
              width={width}
            />
            <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
              {bestPoint && (
                <Circle
                  cx={bestPoint.x}
                  cy={bestPoint.y}
                  r={11}
                  fill={colors.primary}
                  opacity={0.2}
                />
              )}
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
                  markerPoints={isDense || isDimmed(index) ? points.slice(0, 1) : points}
                  isThin={isDense && histories[index] !== highlightedHistory}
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
