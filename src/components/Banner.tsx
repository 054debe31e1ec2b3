import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Exclude<Tone, 'accent'>;
  /** Has screen readers speak the message when it appears. The default for `danger`. */
  isAnnounced?: boolean;
  action?: { label: string; onPress(): void };
}

export function Banner({
  message,
  icon,
  tone = 'neutral',
  isAnnounced = tone === 'danger',
  action,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  useAnnouncement(isAnnounced ? message : null);

  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={content} size={20} />
      <View style={styles.content}>
        <Text role={isAnnounced ? 'alert' : undefined} variant="bodySmall" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable hitSlop={spacing.md} onPress={action.onPress}>
            <Text variant="label" color={tone === 'neutral' ? 'primary' : content}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  message: { flexShrink: 1 },
});
