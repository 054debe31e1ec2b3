import type { ReactNode } from 'react';
import { G, Path, Polyline } from 'react-native-svg';

import { type ColorName, useTheme } from '../../../theme';
import type { Position } from './chartLayout';

interface SeriesStyle {
  color: ColorName;
  /** The marker's outline as relative path commands from its centre. */
  drawMarker(radius: number): string;
}

const CIRCLE: SeriesStyle = {
  color: 'series1',
  drawMarker: (r) => `m${-r},0 a${r},${r} 0 1,0 ${2 * r},0 a${r},${r} 0 1,0 ${-2 * r},0`,
};
const SQUARE: SeriesStyle = {
  color: 'series2',
  drawMarker: (r) => `m${-r},${-r} h${2 * r} v${2 * r} h${-2 * r} z`,
};
const TRIANGLE: SeriesStyle = {
  color: 'series3',
  drawMarker: (r) => `m0,${-1.4 * r} l${1.3 * r},${2.3 * r} h${-2.6 * r} z`,
};
const DIAMOND: SeriesStyle = {
  color: 'series4',
  drawMarker: (r) => {
    const d = 1.35 * r;
    return `m0,${-d} l${d},${d} l${-d},${d} l${-d},${-d} z`;
  },
};
const SERIES_STYLES = [CIRCLE, SQUARE, TRIANGLE, DIAMOND];
const DASH_PATTERNS = [undefined, '5 4', '1 4'];

interface SeriesLineProps {
  /** Selects the colour, the marker shape and, from the fifth series on, a dash pattern. */
  seriesIndex: number;
  points: Position[];
  markerPoints?: Position[];
  markerRadius?: number;
  isDimmed?: boolean;
}

/** All markers form one path, so the number of native views does not grow with the points. */
export function SeriesLine({
  seriesIndex,
  points,
  markerPoints = points,
  markerRadius = 4,
  isDimmed = false,
}: SeriesLineProps): ReactNode {
  const { colors } = useTheme();
  const { color, drawMarker } = SERIES_STYLES[seriesIndex % SERIES_STYLES.length] ?? CIRCLE;
  const cycleIndex = Math.floor(seriesIndex / SERIES_STYLES.length);
  const marker = drawMarker(markerRadius);

  return (
    <G opacity={isDimmed ? 0.14 : 1}>
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors[color]}
        strokeWidth={markerRadius * 0.6}
        strokeDasharray={DASH_PATTERNS[cycleIndex % DASH_PATTERNS.length]}
        strokeLinejoin="round"
      />
      <Path
        d={markerPoints.map(({ x, y }) => `M${x},${y} ${marker}`).join(' ')}
        fill={colors[color]}
      />
    </G>
  );
}
