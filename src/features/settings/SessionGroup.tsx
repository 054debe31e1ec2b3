import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../components';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { useSignOut } from './useSignOut';

export function SessionGroup(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="logout"
          title={t('settings.signOut.action')}
          trailing={null}
          onPress={signOut}
        />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('settings.deleteAccount.action')}
          trailing={null}
          onPress={() => setIsDeletionOpen(true)}
        />
      </ListGroup>
      {isDeletionOpen && <DeleteAccountSheet onClose={() => setIsDeletionOpen(false)} />}
    </>
  );
}
