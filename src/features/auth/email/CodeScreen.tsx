import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Text, useToast } from '../../../components';
import { spacing } from '../../../theme';
import { isCodeRefusal } from '../authFailure';
import { useAuthRequest } from '../useAuthRequest';
import { useCompleteSignIn } from '../useCompleteSignIn';
import { CodeInput } from './CodeInput';
import { CODE_LENGTH } from './parseCodeInput';
import { StepScreen } from './StepScreen';
import { useCountdown } from './useCountdown';
import { useVerification } from './verification';

const RESEND_DELAY_SECONDS = 30;

export function CodeScreen(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const completeSignIn = useCompleteSignIn();
  const { purpose, email, redeemCode, resendCode } = useVerification();
  const { activeRequest, failure, runRequest, clearFailure } = useAuthRequest<
    'submit' | 'resend'
  >();
  const [resendSeconds, restartCountdown] = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();

  async function submitCode(enteredCode: string): Promise<void> {
    if (enteredCode.length < CODE_LENGTH) return setCodeError(t('auth.code.incomplete'));
    const newFailure = await runRequest('submit', async () =>
      completeSignIn(await redeemCode(enteredCode)),
    );
    if (newFailure && isCodeRefusal(newFailure.reason)) {
      setCode('');
      setCodeError(t(`auth.failures.${newFailure.reason}`));
    }
  }

  function changeCode(newCode: string): void {
    if (activeRequest !== null || newCode === code) return;
    setCode(newCode);
    setCodeError(undefined);
    clearFailure();
    if (newCode.length === CODE_LENGTH) void submitCode(newCode);
  }

  async function replaceCode(): Promise<void> {
    await resendCode();
    setCode('');
    setCodeError(undefined);
    restartCountdown();
    showToast({ message: t('auth.code.resent') });
  }

  return (
    <StepScreen
      title={t('auth.code.title')}
      introduction={
        <>
          {`${t('auth.code.introduction')}\n`}
          <Text variant="rowTitle">{email}</Text>
        </>
      }
      failure={failure && !isCodeRefusal(failure.reason) ? failure : null}
      actions={
        <Button
          label={t(`auth.code.submit.${purpose}`)}
          isLoading={activeRequest === 'submit'}
          isDisabled={activeRequest === 'resend'}
          onPress={() => submitCode(code)}
        />
      }
    >
      <CodeInput code={code} error={codeError} onChange={changeCode} />
      {resendSeconds > 0 ? (
        <Text variant="label" color="textMuted" style={styles.countdown}>
          {t('auth.code.resendCountdown', { seconds: resendSeconds })}
        </Text>
      ) : (
        <Button
          label={t('auth.code.resend')}
          icon="refresh"
          variant="soft"
          isCompact
          isDisabled={activeRequest === 'submit'}
          onPress={() => runRequest('resend', replaceCode)}
          style={styles.resendButton}
        />
      )}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md, fontVariant: ['tabular-nums'] },
  resendButton: { alignSelf: 'flex-start' },
});
