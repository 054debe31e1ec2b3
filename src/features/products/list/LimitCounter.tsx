import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '../../../components';
import { TONES } from '../../../components/tones';
import { useCollection } from '../../../runtime';
import { radii, spacing, useTheme } from '../../../theme';
import { FREE_PRODUCT_LIMIT } from '../../premium/productLimit';
import { useLimitStatus } from '../../premium/useLimitStatus';
import { useAppNavigation } from '../../routes';

const STATUS_TONES = {
  available: TONES.primary,
  near: TONES.warning,
  reached: TONES.accent,
  exceeded: TONES.accent,
};

/** The free plan's "12/20", which opens the Paywall. Renders nothing with Premium. */
export function LimitCounter(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const status = useLimitStatus();
  const productCount = useCollection((state) => state.products.size);
  if (status === 'unlimited') return null;
  const { fill, content } = STATUS_TONES[status];

  return (
    <Touchable
      aria-label={t('products.limit.counter', { productCount, limit: FREE_PRODUCT_LIMIT })}
      hitSlop={spacing.sm}
      onPress={() => navigation.navigate('Paywall')}
      style={[styles.counter, { backgroundColor: colors[fill] }]}
    >
      <Text variant="label" color={content} maxFontSizeMultiplier={1.25}>
        {`${productCount}/${FREE_PRODUCT_LIMIT}`}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  counter: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.pill },
});
