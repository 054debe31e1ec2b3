import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';

import { type ColorName, useTheme } from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the accessibility label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
