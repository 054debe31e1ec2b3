import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, useAnnouncement } from '../../components';
import type { Product } from '../../runtime';
import { radii, spacing, useTheme } from '../../theme';
import { RATING_STYLES } from './ratings';

interface RatingBannerProps {
  product: Product;
  /** One line in place of "You rated this …". */
  subtitle?: string;
  /** Lower and with square corners, as the top of a card. */
  isCompact?: boolean;
  trailing?: ReactNode;
}

/** The answer to a scan. Screen readers speak it when it appears. */
export function RatingBanner({
  product,
  subtitle,
  isCompact = false,
  trailing,
}: RatingBannerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, fill, onFill } = RATING_STYLES[product.rating];
  const label = t(`rating.label.${product.rating}`);
  const description = t(`rating.youRated.${product.rating}`);
  useAnnouncement([label, product.name, description].join('. '));

  return (
    <View
      style={[styles.banner, !isCompact && styles.standalone, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} color={onFill} size={isCompact ? 30 : 38} />
      <View accessible style={styles.texts}>
        <Text variant="title" color={onFill}>
          {label}
        </Text>
        <Text variant="label" color={onFill} numberOfLines={subtitle ? 1 : undefined}>
          {subtitle ?? description}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  standalone: { paddingVertical: spacing.lg, borderRadius: radii.lg },
  texts: { flex: 1 },
});
