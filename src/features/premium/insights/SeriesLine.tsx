import type { ReactNode } from 'react';
import { G, Path, Polyline } from 'react-native-svg';

import { useTheme } from '../../../theme';
import type { Position } from './chartLayout';

// Each `marker` is an outline in relative path commands, starting from its centre.
const CIRCLE = { color: 'series1', marker: 'm-4,0 a4,4 0 1,0 8,0 a4,4 0 1,0 -8,0' } as const;
const SQUARE = { color: 'series2', marker: 'm-4,-4 h8 v8 h-8 z' } as const;
const TRIANGLE = { color: 'series3', marker: 'm0,-5.5 l5,9 h-10 z' } as const;
const DIAMOND = { color: 'series4', marker: 'm0,-5.5 l5.5,5.5 l-5.5,5.5 l-5.5,-5.5 z' } as const;
const SERIES_STYLES = [CIRCLE, SQUARE, TRIANGLE, DIAMOND];
const DASH_PATTERNS = [undefined, '5 4', '1 4'];

interface SeriesLineProps {
  /** Selects the colour, the marker shape and, from the fifth series on, a dash pattern. */
  seriesIndex: number;
  points: Position[];
  markerPoints?: Position[];
  isThin?: boolean;
  isDimmed?: boolean;
}

/** All markers form one path, so the number of native views does not grow with the points. */
export function SeriesLine({
  seriesIndex,
  points,
  markerPoints = points,
  isThin = false,
  isDimmed = false,
}: SeriesLineProps): ReactNode {
  const { colors } = useTheme();
  const { color, marker } = SERIES_STYLES[seriesIndex % SERIES_STYLES.length] ?? CIRCLE;
  const cycleIndex = Math.floor(seriesIndex / SERIES_STYLES.length);

  return (
    <G opacity={isDimmed ? 0.14 : 1}>
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors[color]}
        strokeWidth={isThin ? 1.4 : 2.4}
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
