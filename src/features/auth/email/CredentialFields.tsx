import { type ReactNode, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../components';
import { spacing } from '../../../theme';
import { FormTextField } from '../../shared/FormTextField';
import { type Credentials, MIN_PASSWORD_LENGTH } from './credentialSchemas';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

interface CredentialFieldsProps {
  form: UseFormReturn<Credentials>;
  /** Has a password manager suggest a password, instead of filling in a stored one. */
  isNewPassword?: boolean;
  onChange(): void;
  onSubmit(): Promise<unknown>;
}

/** Both fields share a screen, because password managers fill and save them as a pair. */
export function CredentialFields({
  form,
  isNewPassword = false,
  onChange,
  onSubmit,
}: CredentialFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [isEmailPrefilled] = useState(() => form.getValues('email') !== '');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <>
      <FormTextField
        {...VERBATIM_INPUT}
        control={form.control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        icon="email-outline"
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoFocus={!isEmailPrefilled}
        enterKeyHint="next"
        submitBehavior="submit"
        onChange={onChange}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...VERBATIM_INPUT}
        control={form.control}
        name="password"
        label={isNewPassword ? t('auth.newPassword') : t('auth.password')}
        hint={isNewPassword ? t('auth.passwordHint', { min: MIN_PASSWORD_LENGTH }) : undefined}
        icon="lock-outline"
        secureTextEntry={!isPasswordVisible}
        autoComplete={isNewPassword ? 'new-password' : 'current-password'}
        autoFocus={isEmailPrefilled}
        enterKeyHint="go"
        onChange={onChange}
        onSubmitEditing={() => void onSubmit()}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? t('auth.hidePassword') : t('auth.showPassword')}
            variant="plain"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.visibilityButton}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ visibilityButton: { marginEnd: -spacing.sm } });
