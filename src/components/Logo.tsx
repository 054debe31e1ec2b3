import type { ReactNode } from 'react';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { logoColors } from '../theme/colors';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={17} fill={logoColors.tile} />
      <Path
        d="M9 16h6l6 26h28l6-20H17"
        fill="none"
        stroke={logoColors.cart}
        strokeWidth={3.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={26.5} cy={32} r={3.6} fill={logoColors.red} />
      <Circle cx={35.5} cy={32} r={3.6} fill={logoColors.yellow} />
      <Circle cx={44.5} cy={32} r={3.6} fill={logoColors.green} />
      <Circle cx={25} cy={50} r={3} fill={logoColors.cart} />
      <Circle cx={45} cy={50} r={3} fill={logoColors.cart} />
    </Svg>
  );
}
