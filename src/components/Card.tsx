import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, radii, spacing } from '../theme';

interface CardProps extends ViewProps {
  /** Lets the children reach the card's edges. */
  isFlush?: boolean;
}

export function Card({ isFlush = false, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, !isFlush && styles.padded, style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
}));
