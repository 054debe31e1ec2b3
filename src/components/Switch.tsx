import type { ReactNode } from 'react';
import { Switch as NativeSwitch } from 'react-native';

import { useTheme } from '../theme';

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onValueChange(value: boolean): void;
}

export function Switch({ label, ...props }: SwitchProps): ReactNode {
  const { colors } = useTheme();

  return (
    <NativeSwitch
      aria-label={label}
      trackColor={{ false: colors.borderStrong, true: colors.primary }}
      thumbColor={colors.switchThumb}
      ios_backgroundColor={colors.borderStrong}
      {...props}
    />
  );
}
