import { scaleLinear, scaleUtc } from 'd3-scale';
import { minBy } from 'es-toolkit';

import type { Purchase } from '../../../db/records';
import type { DateStyle } from '../../../i18n/format';
import { toCents, toPrice } from '../../purchases/money';
import type { StoreHistory } from './priceStatistics';

const DAY_MS = 24 * 60 * 60 * 1000;
const PRICE_TICK_COUNT = 3;
const MIN_PRICE_SPAN_CENTS = 20;

export interface Position {
  x: number;
  y: number;
}

export interface ChartPoint extends Position {
  purchase: Purchase;
}

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ChartLayout {
  /** The points of each store, in the order of the histories. */
  series: ChartPoint[][];
  priceTicks: { y: number; price: string }[];
  dateTicks: { x: number; date: string }[];
  dateStyle: DateStyle;
}

/** Puts all stores on one time axis. A calendar day is placed at its midnight in UTC. */
export function computeChartLayout(
  histories: StoreHistory[],
  area: PlotArea,
  maxDateTickCount: number,
): ChartLayout {
  const purchases = histories.flatMap((history) => history.purchases);
  const [startTime, endTime] = getExtent(
    purchases.map(({ date }) => Date.parse(date)),
    2 * DAY_MS,
  );
  const [minCents, maxCents] = getExtent(
    purchases.map(({ price }) => toCents(price)),
    MIN_PRICE_SPAN_CENTS,
  );
  const timeScale = scaleUtc([startTime, endTime], [area.left, area.right]);
  const priceScale = scaleLinear([Math.max(0, minCents), maxCents], [area.bottom, area.top]).nice(
    PRICE_TICK_COUNT,
  );

  const days = timeScale
    .ticks(maxDateTickCount + 1)
    .filter((tick) => tick.getTime() % DAY_MS === 0);
  const stride = Math.ceil(days.length / maxDateTickCount);
  const isMonthly = days.length > 1 && days.every((day) => day.getUTCDate() === 1);

  return {
    series: histories.map((history) =>
      history.purchases.map((purchase) => ({
        x: timeScale(Date.parse(purchase.date)),
        y: priceScale(toCents(purchase.price)),
        purchase,
      })),
    ),
    priceTicks: priceScale
      .ticks(PRICE_TICK_COUNT)
      .map((cents) => ({ y: priceScale(cents), price: toPrice(cents) })),
    dateTicks: days
      .filter((_day, index) => index % stride === 0)
      .map((day) => ({ x: timeScale(day), date: day.toISOString().slice(0, 10) })),
    dateStyle: isMonthly ? 'monthAndYear' : 'dayAndMonth',
  };
}

/** The lowest and highest of `values`, moved apart evenly until they span `minSpan`. */
function getExtent(values: number[], minSpan: number): [number, number] {
  const min = values.reduce((lowest, value) => Math.min(lowest, value));
  const max = values.reduce((highest, value) => Math.max(highest, value));
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  return [min - padding, max + padding];
}

export function findNearestPoint(points: ChartPoint[], { x, y }: Position): ChartPoint | undefined {
  return minBy(points, (point) => Math.hypot(point.x - x, point.y - y));
}
