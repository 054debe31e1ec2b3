import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, useConfirmation } from '../../components';
import { useAccount, useSessionActions } from '../../runtime';

/** Signs out after a confirmation, which warns of any unsent changes. */
export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { sync } = useAccount();
  const { signOut } = useSessionActions();

  function confirmSignOut(): Promise<boolean> {
    return requestConfirmation({
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
    });
  }

  function confirmDataLoss(count: number): Promise<boolean> {
    return requestConfirmation({
      title: t('settings.signOut.unsentTitle', { count }),
      message: t('settings.signOut.unsentMessage', { count }),
      confirmLabel: t('settings.signOut.unsentConfirm'),
      cancelLabel: t('settings.signOut.unsentCancel'),
      isDestructive: true,
    });
  }

  async function confirmAndSignOut(): Promise<void> {
    if (sync.getState().unsentCount === 0 && !(await confirmSignOut())) return;
    // Read again, because a background lookup can add a change while the first dialog is open.
    const { unsentCount } = sync.getState();
    if (unsentCount > 0 && !(await confirmDataLoss(unsentCount))) return;
    // The session reports a storage failure itself, and shows the recovery screen.
    await signOut().catch(noop);
  }

  return (
    <ListRow
      icon="logout"
      title={t('settings.signOut.action')}
      trailing={null}
      onPress={() => void confirmAndSignOut()}
    />
  );
}
