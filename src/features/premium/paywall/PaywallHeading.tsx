import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo, Text } from '../../../components';
import { spacing } from '../../../theme';
import { canCreateProduct, FREE_PRODUCT_LIMIT } from '../productLimit';
import { useLimitStatus } from '../useLimitStatus';

export function PaywallHeading({ unsavedProductName }: { unsavedProductName?: string }): ReactNode {
  const { t } = useTranslation();
  const isAtLimit = !canCreateProduct(useLimitStatus());

  return (
    <>
      <View style={styles.heading}>
        <Logo size={56} />
        <View style={styles.titles}>
          <Text variant="eyebrow" color="textMuted">
            {t('premium.paywall.eyebrow')}
          </Text>
          <Text role="heading" variant="title">
            {t('premium.paywall.title')}
          </Text>
        </View>
      </View>
      <Text variant="bodySmall" color="textMuted">
        {isAtLimit
          ? t('premium.paywall.limitReached', { limit: FREE_PRODUCT_LIMIT })
          : t('premium.paywall.introduction')}
        {unsavedProductName
          ? ` ${t('premium.paywall.readyToSave', { name: unsavedProductName })}`
          : null}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
