import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, radii, sizes, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { usePendingAction } from './usePendingAction';

type IconButtonVariant = 'surface' | 'primary' | 'plain' | 'camera' | 'cameraActive';

const VARIANTS: Record<
  IconButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  surface: { content: 'text', fill: 'surface', border: 'border' },
  primary: { content: 'onPrimary', fill: 'primary' },
  plain: { content: 'textMuted' },
  camera: { content: 'onCamera', fill: 'cameraScrim', border: 'cameraBorder' },
  cameraActive: { content: 'cameraBackground', fill: 'onCamera' },
};

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  /** While a returned promise is pending, the button ignores presses. */
  onPress(): unknown;
  variant?: IconButtonVariant;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = sizes.touchTarget,
  style,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const [runAction, isPending] = usePendingAction(onPress);
  const { content, fill, border } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      onPress={runAction}
      style={[
        styles.button,
        { width: size, height: size },
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: 1 },
        style,
      ]}
    >
      <Icon name={icon} color={content} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
