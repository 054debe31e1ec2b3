import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Header, Screen } from '../../../components';
import type { AuthScreenProps } from '../authRoutes';
import { FailureBanner } from '../FailureBanner';
import { useAuthRequest } from '../useAuthRequest';
import { CredentialFields } from './CredentialFields';
import { buildPasswordSetupSchema } from './credentialSchemas';
import { StepIntroduction } from './StepIntroduction';
import { useStartVerification } from './verification';

/** Registration and password reset. The password takes effect together with the mailed code. */
export function PasswordSetupScreen({ route }: AuthScreenProps<'PasswordSetup'>): ReactNode {
  const { purpose, email } = route.params;
  const { t } = useTranslation();
  const startVerification = useStartVerification();
  const { activeRequest, failure, runRequest, clearFailure } = useAuthRequest<'code'>();
  const form = useForm({
    resolver: zodResolver(buildPasswordSetupSchema(t)),
    defaultValues: { email, password: '' },
  });

  const requestCode = form.handleSubmit((credentials) =>
    runRequest('code', () => startVerification({ purpose, ...credentials })),
  );

  const footer = (
    <>
      {failure && <FailureBanner failure={failure} />}
      <Button
        label={t('auth.passwordSetup.submit')}
        isLoading={activeRequest === 'code'}
        onPress={requestCode}
      />
    </>
  );

  return (
    <Screen header={<Header />} footer={footer}>
      <StepIntroduction title={t(`auth.passwordSetup.title.${purpose}`)}>
        {t(`auth.passwordSetup.introduction.${purpose}`)}
      </StepIntroduction>
      <CredentialFields form={form} isNewPassword onChange={clearFailure} onSubmit={requestCode} />
    </Screen>
  );
}
