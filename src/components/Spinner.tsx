import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorName, useTheme } from '../theme';

export function Spinner({ color = 'primary' }: { color?: ColorName }): ReactNode {
  return <ActivityIndicator color={useTheme().colors[color]} />;
}
