import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import type { AuthScreenProps } from '../authRoutes';
import { useAuthRequest } from '../useAuthRequest';
import { CredentialFields } from './CredentialFields';
import { buildPasswordSetupSchema } from './credentialSchemas';
import { StepScreen } from './StepScreen';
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

  return (
    <StepScreen
      title={t(`auth.passwordSetup.title.${purpose}`)}
      introduction={t(`auth.passwordSetup.introduction.${purpose}`)}
      failure={failure}
      actions={
        <Button
          label={t('auth.passwordSetup.submit')}
          isLoading={activeRequest === 'code'}
          onPress={requestCode}
        />
      }
    >
      <CredentialFields form={form} isNewPassword onChange={clearFailure} onSubmit={requestCode} />
    </StepScreen>
  );
}
