import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ListRow } from '../../components';
import { formatDate } from '../../i18n/format';
import { useLanguage } from '../../i18n/LanguageProvider';
import { useCollection, useEntitlement } from '../../runtime';
import { spacing, useIsNarrowLayout } from '../../theme';
import { FREE_PRODUCT_LIMIT } from '../premium/productLimit';
import { useAppNavigation } from '../routes';

export function PremiumPlanRow(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const expiresAt = useEntitlement((entitlement) => entitlement.expiresAt);
  // Google Play reports no date, and during a billing grace period the date is in the past.
  const hasRenewalDate = expiresAt !== null && dayjs().isBefore(expiresAt);

  return (
    <ListRow
      icon="crown"
      tone="accent"
      title={t('settings.plan.premium')}
      subtitle={
        hasRenewalDate
          ? t('settings.plan.renewal', { date: formatDate(expiresAt, language) })
          : t('settings.plan.active')
      }
    />
  );
}

/** The plan of a user who never subscribed, or whose subscription has lapsed. */
export function FreePlanRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout('large');
  const isLapsed = useEntitlement((entitlement) => entitlement.status === 'lapsed');
  const productCount = useCollection((state) => state.products.size);
  const usage = { productCount, limit: FREE_PRODUCT_LIMIT };

  const upgradeButton = (
    <Button
      label={isLapsed ? t('settings.plan.renew') : t('settings.plan.upgrade')}
      variant="accent"
      isCompact
      onPress={() => navigation.navigate('Paywall')}
    />
  );

  return (
    <>
      <ListRow
        icon="crown-outline"
        title={isLapsed ? t('settings.plan.lapsed') : t('settings.plan.free')}
        subtitle={
          productCount > FREE_PRODUCT_LIMIT
            ? t('settings.plan.usageOverLimit', usage)
            : t('settings.plan.usage', usage)
        }
        trailing={isNarrow ? null : upgradeButton}
      />
      {isNarrow && <View style={styles.stackedButton}>{upgradeButton}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  stackedButton: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
