import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo, Screen, Text } from '../../../components';
import { useSession } from '../../../runtime';
import { spacing, useIsNarrowLayout } from '../../../theme';
import { LegalLinks } from '../../shared/LegalLinks';
import { SessionExpiredNotice } from './SessionExpiredNotice';
import { SignInOptions } from './SignInOptions';
import { WelcomeIllustration } from './WelcomeIllustration';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const isExpired = useSession((session) => session.status === 'expired');
  const isNarrow = useIsNarrowLayout('medium');

  return (
    <Screen>
      <View style={styles.content}>
        <View style={styles.brand}>
          <Logo size={36} />
          <Text variant="title">{t('auth.welcome.appName')}</Text>
        </View>
        <WelcomeIllustration />
        <View style={styles.introduction}>
          <Text role="heading" variant={isNarrow ? 'headline' : 'display'}>
            {isExpired ? t('auth.expired.title') : t('auth.welcome.title')}
          </Text>
          {isExpired ? (
            <SessionExpiredNotice />
          ) : (
            <Text color="textMuted">{t('auth.welcome.introduction')}</Text>
          )}
        </View>
        <SignInOptions />
        <LegalLinks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets already pad the bottom.
  content: {
    flexGrow: 1,
    gap: spacing.xs,
    marginBottom: -spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  introduction: { gap: spacing.sm, paddingBottom: spacing.xl },
});
