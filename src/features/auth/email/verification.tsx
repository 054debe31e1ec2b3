import { createContext, type ReactNode, useState } from 'react';

import { useLanguage } from '../../../i18n/LanguageProvider';
import { useRequiredContext } from '../../../lib/useRequiredContext';
import { type Tokens, useSessionActions } from '../../../runtime';
import { type PasswordPurpose, useAuthNavigation } from '../authRoutes';

/** The request that a mailed code completes. */
export type Verification =
  | { purpose: 'signIn'; email: string }
  | { purpose: PasswordPurpose; email: string; password: string };

const VerificationContext = createContext<Verification | null>(null);
const SetVerificationContext = createContext<((verification: Verification) => void) | null>(null);

/** Carries the verification to the code screen, so that no password enters the navigation state. */
export function VerificationProvider({ children }: { children: ReactNode }): ReactNode {
  const [verification, setVerification] = useState<Verification | null>(null);

  return (
    <SetVerificationContext value={setVerification}>
      <VerificationContext value={verification}>{children}</VerificationContext>
    </SetVerificationContext>
  );
}

/** Returns a function that has a code mailed, and then opens the code screen. */
export function useStartVerification(): (verification: Verification) => Promise<void> {
  const language = useLanguage();
  const navigation = useAuthNavigation();
  const { requestCode } = useSessionActions();
  const setVerification = useRequiredContext(SetVerificationContext, 'VerificationProvider');

  return async (verification) => {
    await requestCode({ email: verification.email, language });
    // The user may have left the screen during a slow request.
    if (!navigation.isFocused()) return;
    setVerification(verification);
    navigation.navigate('Code');
  };
}

interface StartedVerification extends Pick<Verification, 'purpose' | 'email'> {
  resendCode(): Promise<void>;
  redeemCode(code: string): Promise<Tokens>;
}

export function useVerification(): StartedVerification {
  const language = useLanguage();
  const actions = useSessionActions();
  const verification = useRequiredContext(VerificationContext, 'VerificationProvider');
  const { purpose, email } = verification;

  function redeemCode(code: string): Promise<Tokens> {
    switch (verification.purpose) {
      case 'signIn':
        return actions.signInWithCode({ email, code });
      case 'register':
        return actions.registerAccount({ email, code, password: verification.password });
      case 'reset':
        return actions.resetPassword({ email, code, password: verification.password });
    }
  }

  return { purpose, email, redeemCode, resendCode: () => actions.requestCode({ email, language }) };
}
