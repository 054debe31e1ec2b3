import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components';
import { useSession, useSessionActions } from '../../../runtime';
import { spacing, useIsNarrowLayout } from '../../../theme';
import type { AuthScreenProps, PasswordPurpose } from '../authRoutes';
import { useAuthRequest } from '../useAuthRequest';
import { useCompleteSignIn } from '../useCompleteSignIn';
import { CredentialFields } from './CredentialFields';
import { buildSignInSchema } from './credentialSchemas';
import { StepScreen } from './StepScreen';
import { useStartVerification } from './verification';

export function EmailSignInScreen({ navigation }: AuthScreenProps<'EmailSignIn'>): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { signInWithPassword } = useSessionActions();
  const completeSignIn = useCompleteSignIn();
  const startVerification = useStartVerification();
  const { activeRequest, failure, runRequest, clearFailure } = useAuthRequest<
    'password' | 'code'
  >();
  const expiredEmail = useSession(({ account }) => account?.collection.getState().profile.email);

  const schema = buildSignInSchema(t);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });
  const { isSubmitted } = form.formState;

  const submitPassword = form.handleSubmit((credentials) =>
    runRequest('password', async () => completeSignIn(await signInWithPassword(credentials))),
  );

  async function requestCode(): Promise<void> {
    form.clearErrors('password');
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = schema.shape.email.parse(form.getValues('email'));
    await runRequest('code', () => startVerification({ purpose: 'signIn', email }));
  }

  function clearErrors(): void {
    clearFailure();
    // The form revalidates on a change only after a submit, which `requestCode` is not.
    if (!isSubmitted) form.clearErrors('email');
  }

  function openPasswordSetup(purpose: PasswordPurpose): void {
    navigation.navigate('PasswordSetup', { purpose, email: form.getValues('email') });
  }

  const actions = (
    <View style={isNarrow ? styles.buttonColumn : styles.buttonRow}>
      <Button
        label={t('auth.signIn.requestCode')}
        variant="outline"
        isDisabled={activeRequest === 'password'}
        onPress={requestCode}
        style={!isNarrow && styles.rowButton}
      />
      <Button
        label={t('auth.signIn.submit')}
        isLoading={activeRequest === 'password'}
        isDisabled={activeRequest === 'code'}
        onPress={submitPassword}
        style={!isNarrow && styles.rowButton}
      />
    </View>
  );

  return (
    <StepScreen
      title={t('auth.signIn.title')}
      introduction={t('auth.signIn.introduction')}
      failure={failure}
      actions={actions}
    >
      <CredentialFields form={form} onChange={clearErrors} onSubmit={submitPassword} />
      <View style={styles.links}>
        <Button
          label={t('auth.signIn.register')}
          variant="plain"
          isCompact
          onPress={() => openPasswordSetup('register')}
        />
        <Button
          label={t('auth.signIn.forgotPassword')}
          variant="plain"
          isCompact
          onPress={() => openPasswordSetup('reset')}
        />
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the labels, not their touch targets, with the fields.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    marginHorizontal: -spacing.lg,
  },
  buttonRow: { flexDirection: 'row', gap: spacing.md },
  buttonColumn: { gap: spacing.sm },
  rowButton: { flex: 1, paddingHorizontal: spacing.sm },
});
