import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup, ListRow, Screen, TabHeader, Text } from '../../components';
import { useServices } from '../../runtime';
import { useAppNavigation } from '../routes';
import { LegalLinks } from '../shared/LegalLinks';
import { AccountGroup } from './AccountGroup';
import { DataGroup } from './DataGroup';
import { DeleteAccountRow } from './DeleteAccountRow';
import { PreferencesGroup } from './PreferencesGroup';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { appVersion } = useServices().config;

  return (
    <Screen header={<TabHeader title={t('common.tabs.settings')} />}>
      <AccountGroup />
      <PreferencesGroup />
      <DataGroup />
      <ListGroup>
        <SignOutRow />
        <DeleteAccountRow />
      </ListGroup>
      <ListGroup title={t('settings.about')}>
        <ListRow
          icon="text-box-outline"
          title={t('settings.licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListGroup>
      <View>
        <LegalLinks />
        <Text variant="caption" color="textMuted" align="center">
          {t('settings.version', { version: appVersion })}
        </Text>
      </View>
    </Screen>
  );
}
