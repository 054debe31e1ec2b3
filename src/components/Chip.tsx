import type { ReactNode } from 'react';

import { createStyles, radii, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 36;
const HIT_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2;

interface ChipProps {
  label: string;
  onPress(): void;
  /** Makes the chip a checkbox. Without it, the chip is a button. */
  isSelected?: boolean;
  icon?: IconName;
  /** Drawn in place of `icon`. */
  leading?: ReactNode;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  leading,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon ? <Icon name={icon} color={color} size={18} /> : leading}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} size={18} />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
