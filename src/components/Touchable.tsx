import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const PRESSED_STYLE = { opacity: 0.65 };

/** The base of every control: a pressable with a role and visible press feedback. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && PRESSED_STYLE]} {...props} />
  );
}
