import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

export interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title ? (
        <Text role="heading" variant="eyebrow" color="textMuted" style={styles.inset}>
          {title}
        </Text>
      ) : null}
      {children}
      {footnote ? (
        <Text variant="caption" color="textMuted" style={styles.inset}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
});
