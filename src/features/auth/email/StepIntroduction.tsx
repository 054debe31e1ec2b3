import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { spacing } from '../../../theme';

interface StepIntroductionProps {
  title: string;
  /** The sentence under the title. */
  children: ReactNode;
}

export function StepIntroduction({ title, children }: StepIntroductionProps): ReactNode {
  return (
    <View style={styles.introduction}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text color="textMuted">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingVertical: spacing.sm },
});
