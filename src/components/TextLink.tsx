import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { sizes } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Small print that opens `url` in the browser. */
export function TextLink({ label, url }: { label: string; url: string }): ReactNode {
  return (
    <Touchable role="link" onPress={() => Linking.openURL(url)} style={styles.link}>
      <Text variant="caption" color="textMuted" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minHeight: sizes.touchTarget },
  label: { textDecorationLine: 'underline' },
});
