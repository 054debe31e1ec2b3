import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, Screen } from '../../components';
import { useAppNavigation } from '../routes';

/** Takes the place of a screen whose product or purchase was deleted while it was open. */
export function DeletedRecordScreen({ entity }: { entity: 'product' | 'purchase' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Screen header={<Header />}>
      <EmptyState
        icon="delete-outline"
        title={t(`common.deletedRecord.title.${entity}`)}
        message={t('common.deletedRecord.message')}
        action={{ label: t('common.deletedRecord.action'), onPress: () => navigation.popToTop() }}
      />
    </Screen>
  );
}
