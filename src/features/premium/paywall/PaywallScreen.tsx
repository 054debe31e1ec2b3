import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  type BannerProps,
  Button,
  Header,
  Screen,
  Text,
  useToast,
} from '../../../components';
import { useIsPremium } from '../../../runtime';
import type { PlanId } from '../../../services/billing';
import { useIsShortLayout } from '../../../theme';
import type { ScreenProps } from '../../routes';
import { LegalLinks } from '../../shared/LegalLinks';
import { PaywallBenefits } from './PaywallBenefits';
import { PaywallHeading } from './PaywallHeading';
import { PlanPicker, PlanPickerSkeleton } from './PlanPicker';
import { type CheckoutNotice, useCheckout } from './useCheckout';
import { usePlans } from './usePlans';

const NOTICE_STYLES: Record<CheckoutNotice, Pick<BannerProps, 'icon' | 'tone'>> = {
  pending: { icon: 'clock-outline', tone: 'warning' },
  cancelled: { icon: 'information-outline', tone: 'neutral' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  nothingToRestore: { icon: 'information-outline', tone: 'neutral' },
  restoreFailed: { icon: 'alert-circle-outline', tone: 'danger' },
};

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const isPremium = useIsPremium();
  const { status, plans, reloadPlans } = usePlans();
  // The plans and their terms must be in view together with the Subscribe button.
  const arePlansFirst = useIsShortLayout() && status !== 'unavailable';
  const { notice, activeRequest, purchasePlan, restorePurchases } = useCheckout();
  const [preferredPlanId, setPreferredPlanId] = useState<PlanId>('yearly');
  const plan = plans.find(({ id }) => id === preferredPlanId) ?? plans[0];

  const handleUnlock = useEffectEvent(() => {
    showToast({ message: t('premium.paywall.unlocked') });
    navigation.goBack();
  });

  // Premium also arrives without a tap here, when a pending purchase is approved.
  useEffect(() => {
    if (isPremium) handleUnlock();
  }, [isPremium]);

  const restoreButton = (
    <Button
      label={t('premium.paywall.restore')}
      variant="plain"
      isCompact
      isDisabled={activeRequest === 'purchase'}
      onPress={restorePurchases}
      style={styles.restoreButton}
    />
  );

  const footer = (
    <>
      {notice && (
        <Banner
          isAnnounced
          message={t(`premium.paywall.notices.${notice}`)}
          {...NOTICE_STYLES[notice]}
        />
      )}
      {status === 'unavailable' ? (
        <>
          {!notice && (
            <Banner
              icon="store-off-outline"
              tone="danger"
              message={t('premium.paywall.unavailable')}
            />
          )}
          <Button label={t('common.retry')} icon="refresh" onPress={reloadPlans} />
        </>
      ) : (
        <Button
          label={
            plan
              ? t(`premium.paywall.subscribe.${plan.id}`, { price: plan.displayPrice })
              : t('premium.paywall.loading')
          }
          variant="accent"
          isLoading={!plan}
          isDisabled={activeRequest === 'restore'}
          onPress={() => plan && purchasePlan(plan.id)}
        />
      )}
    </>
  );

  return (
    <Screen header={<Header dismissal="close" trailing={restoreButton} />} footer={footer}>
      <PaywallHeading unsavedProductName={route.params?.unsavedProductName} />
      {!arePlansFirst && <PaywallBenefits />}
      {status === 'loading' && <PlanPickerSkeleton />}
      {status === 'loaded' && (
        <PlanPicker
          plans={plans}
          selectedPlanId={plan?.id}
          onSelect={setPreferredPlanId}
          isDisabled={activeRequest !== null}
        />
      )}
      <View>
        <Text variant="caption" color="textMuted" align="center">
          {t('premium.paywall.renewalTerms')}
        </Text>
        <LegalLinks />
      </View>
      {arePlansFirst && <PaywallBenefits />}
    </Screen>
  );
}

const styles = StyleSheet.create({ restoreButton: { flexShrink: 1 } });
