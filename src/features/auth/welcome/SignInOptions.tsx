import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components';
import { type Tokens, useServices, useSessionActions } from '../../../runtime';
import { spacing } from '../../../theme';
import { ProviderError } from '../authFailure';
import { useAuthNavigation } from '../authRoutes';
import { FailureBanner } from '../FailureBanner';
import { useAuthRequest } from '../useAuthRequest';
import { useCompleteSignIn } from '../useCompleteSignIn';
import { GoogleMark } from './GoogleMark';

export function SignInOptions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAuthNavigation();
  const { identityProviders } = useServices();
  const sessionActions = useSessionActions();
  const completeSignIn = useCompleteSignIn();
  const { activeRequest, failure, runRequest, clearFailure } = useAuthRequest<'apple' | 'google'>();

  async function signInWithProvider<Credential>(
    requestCredential: () => Promise<Credential | null>,
    requestTokens: (credential: Credential) => Promise<Tokens>,
  ): Promise<void> {
    const credential = await requestCredential().catch((cause: unknown) => {
      throw new ProviderError('providerFailed', { cause });
    });
    if (!credential) throw new ProviderError('providerCancelled');
    await completeSignIn(await requestTokens(credential));
  }

  function signInWithApple(): Promise<void> {
    return signInWithProvider(identityProviders.signInWithApple, sessionActions.signInWithApple);
  }

  function signInWithGoogle(): Promise<void> {
    return signInWithProvider(identityProviders.signInWithGoogle, sessionActions.signInWithGoogle);
  }

  function openEmailSignIn(): void {
    clearFailure();
    navigation.navigate('EmailSignIn');
  }

  return (
    <View style={styles.options}>
      {failure && <FailureBanner failure={failure} />}
      <Button
        label={t('auth.welcome.apple')}
        variant="apple"
        icon="apple"
        isDisabled={activeRequest === 'google'}
        onPress={() => runRequest('apple', signInWithApple)}
      />
      <Button
        label={t('auth.welcome.google')}
        variant="google"
        leading={<GoogleMark />}
        isDisabled={activeRequest === 'apple'}
        onPress={() => runRequest('google', signInWithGoogle)}
      />
      <Button
        label={t('auth.welcome.email')}
        variant="outline"
        icon="email-outline"
        isDisabled={activeRequest !== null}
        onPress={openEmailSignIn}
      />
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.md } });
