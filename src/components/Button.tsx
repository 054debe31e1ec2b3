import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, radii, sizes, spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePendingAction } from './usePendingAction';

type ButtonVariant =
  'primary' | 'accent' | 'danger' | 'outline' | 'soft' | 'plain' | 'apple' | 'google';

const VARIANTS: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  accent: { content: 'onAccent', fill: 'accent' },
  danger: { content: 'onRed', fill: 'red' },
  outline: { content: 'text', fill: 'surface', border: 'borderStrong' },
  soft: { content: 'primary', fill: 'primarySoft' },
  plain: { content: 'primary' },
  apple: { content: 'onApple', fill: 'apple' },
  google: { content: 'onGoogle', fill: 'google', border: 'googleBorder' },
};

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress(): unknown;
  /** `accent` is reserved for Scan and Premium. */
  variant?: ButtonVariant;
  icon?: IconName;
  /** Drawn in place of `icon`, for a provider's own mark. */
  leading?: ReactNode;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  leading,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const [runAction, isPending] = usePendingAction(onPress);
  const { content, fill, border } = VARIANTS[variant];
  const isBusy = isLoading || isPending;
  const graphic = icon ? <Icon name={icon} color={content} size={isCompact ? 18 : 22} /> : leading;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={runAction}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: 1 },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? <Spinner color={content} /> : graphic}
      <Text
        variant={isCompact ? 'label' : 'rowTitle'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.xl,
  },
  compact: { minHeight: sizes.touchTarget },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
