import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../components';
import { useCollection, useIsPremium } from '../../runtime';
import { useAppNavigation } from '../routes';
import { useSyncSummary } from '../syncStatus/useSyncSummary';
import { LinkRow } from './LinkRow';
import { FreePlanRow, PremiumPlanRow } from './PlanRows';
import { useManageSubscriptionUrl } from './useManageSubscriptionUrl';

export function AccountGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const email = useCollection((state) => state.profile.email);
  const syncSummary = useSyncSummary();
  const isPremium = useIsPremium();
  const manageUrl = useManageSubscriptionUrl();

  return (
    <ListGroup>
      <ListRow
        icon="account-outline"
        title={email ?? t('settings.account')}
        isTitleTruncated
        subtitle={syncSummary}
        onPress={() => navigation.navigate('SyncStatus')}
      />
      {isPremium ? <PremiumPlanRow /> : <FreePlanRow />}
      {manageUrl !== null && (
        <LinkRow icon="credit-card-outline" title={t('settings.plan.manage')} url={manageUrl} />
      )}
    </ListGroup>
  );
}
