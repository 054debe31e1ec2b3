import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, useConfirmation, useToast } from '../../components';
import { useSessionActions } from '../../runtime';
import { DeleteAccountSheet, type DeletionStatus } from './DeleteAccountSheet';

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { deleteAccount } = useSessionActions();
  const [status, setStatus] = useState<DeletionStatus | 'closed'>('closed');

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deleteAccount.confirmTitle'),
      message: t('settings.deleteAccount.confirmMessage'),
      confirmLabel: t('settings.deleteAccount.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setStatus('deleting');
    try {
      await deleteAccount();
      showToast({ message: t('settings.deleteAccount.deleted') });
    } catch {
      // This also reopens a sheet that was closed during the request.
      setStatus('failed');
    }
  }

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        tone="danger"
        title={t('settings.deleteAccount.action')}
        trailing={null}
        onPress={() => setStatus('idle')}
      />
      {status !== 'closed' && (
        <DeleteAccountSheet
          status={status}
          onDelete={() => void confirmAndDelete()}
          onClose={() => setStatus('closed')}
        />
      )}
    </>
  );
}
