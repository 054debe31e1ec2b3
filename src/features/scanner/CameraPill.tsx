import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components';
import { createStyles, radii, spacing } from '../../theme';

/** A label that stays legible over the camera picture. `children` follow it. */
export function CameraPill({
  label,
  children,
}: {
  label: string;
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.pill}>
      <Text variant="label" color="onCamera" align="center" style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.cameraBorder,
    borderRadius: radii.xl,
    backgroundColor: colors.cameraScrim,
  },
  label: { flexShrink: 1 },
}));
