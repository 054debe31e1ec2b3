import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../components';
import { type Tokens, useSessionActions } from '../../runtime';
import { useAuthNavigation } from './authRoutes';

/** Returns the last step of every sign-in. It asks before it clears another account's changes. */
export function useCompleteSignIn(): (tokens: Tokens) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useAuthNavigation();
  const requestConfirmation = useConfirmation();
  const { countChangesLostBySignIn, completeSignIn } = useSessionActions();

  return async (tokens) => {
    const lostChangeCount = countChangesLostBySignIn(tokens);
    const canProceed =
      lostChangeCount === 0 ||
      (await requestConfirmation({
        title: t('auth.otherAccount.title'),
        message: t('auth.otherAccount.message', { count: lostChangeCount }),
        confirmLabel: t('auth.otherAccount.confirm'),
        isDestructive: true,
      }));
    if (canProceed) await completeSignIn(tokens);
    else navigation.popTo('Welcome');
  };
}
