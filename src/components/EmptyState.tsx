import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing, useIsShortLayout } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  /** Overlaps the lower edge of the icon's circle. */
  decoration?: ReactNode;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  decoration,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const diameter = useIsShortLayout() ? 96 : 152;

  return (
    <View style={styles.container}>
      <View aria-hidden style={[styles.circle, { width: diameter, height: diameter }]}>
        <Icon name={icon} color="primary" size={diameter / 2} />
        <View style={styles.decoration}>{decoration}</View>
      </View>
      <Text role="heading" variant="title" align="center" style={styles.text}>
        {title}
      </Text>
      <Text variant="bodySmall" color="textMuted" align="center" style={styles.text}>
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  decoration: { position: 'absolute', bottom: -spacing.lg },
  text: { maxWidth: 288 },
  action: { minWidth: 190, marginTop: spacing.md },
}));
