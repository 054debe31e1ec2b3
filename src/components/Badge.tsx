import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A small label that cannot be pressed. */
export function Badge({ label, icon, tone = 'neutral' }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} color={content} size={14} />}
      <Text variant="badge" color={content} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
