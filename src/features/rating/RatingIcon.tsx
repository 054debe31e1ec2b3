import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components';
import type { Rating } from '../../db/records';
import { radii, useTheme } from '../../theme';
import { RATING_STYLES } from './ratings';

/** The rating's colour and symbol. The surrounding control or text says it in words. */
export function RatingIcon({ rating, size = 32 }: { rating: Rating; size?: number }): ReactNode {
  const { colors } = useTheme();
  const { icon, fill, onFill } = RATING_STYLES[rating];

  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={onFill} size={Math.round(size * 0.56)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
