import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header, Logo, Screen, Text } from '../../../components';
import { spacing } from '../../../theme';
import type { AuthFailure } from '../authFailure';
import { FailureBanner } from '../FailureBanner';

interface StepScreenProps {
  title: string;
  introduction: ReactNode;
  /** Shown above `actions`, where the keyboard cannot cover it. */
  failure: AuthFailure | null;
  actions: ReactNode;
  children: ReactNode;
}

/** The layout of each step of an email sign-in. */
export function StepScreen({
  title,
  introduction,
  failure,
  actions,
  children,
}: StepScreenProps): ReactNode {
  const footer = (
    <>
      {failure && <FailureBanner failure={failure} />}
      {actions}
    </>
  );

  return (
    <Screen header={<Header trailing={<Logo size={36} />} />} footer={footer}>
      <View style={styles.introduction}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text color="textMuted">{introduction}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingVertical: spacing.sm },
});
