import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';

export function IconTile({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];

  return (
    <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={content} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 38,
    height: 38,
    borderRadius: radii.sm,
  },
});
