import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Switch } from '../../components';
import { useCollection, useCollectionActions } from '../../runtime';
import { ExportSheet } from '../dataExport/ExportSheet';
import { useSave } from '../shared/useSave';

export function DataGroup(): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const { updateProfile } = useCollectionActions();
  const isOptedIn = useCollection((state) => state.profile.contributeOptIn);
  const [isExportOpen, setIsExportOpen] = useState(false);

  return (
    <>
      <ListGroup title={t('settings.yourData')}>
        <ListRow
          icon="hand-heart-outline"
          title={t('settings.contribution.title')}
          subtitle={
            isOptedIn ? t('settings.contribution.enabled') : t('settings.contribution.disabled')
          }
          trailing={
            <Switch
              label={t('settings.contribution.title')}
              value={isOptedIn}
              onValueChange={(contributeOptIn) => save(updateProfile({ contributeOptIn }))}
            />
          }
        />
        <ListRow
          icon="tray-arrow-up"
          title={t('settings.export')}
          onPress={() => setIsExportOpen(true)}
        />
      </ListGroup>
      {isExportOpen && <ExportSheet onClose={() => setIsExportOpen(false)} />}
    </>
  );
}
