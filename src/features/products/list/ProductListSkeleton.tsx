import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../../components';
import { radii, spacing } from '../../../theme';
import { ROW_IMAGE_SIZE, RowCard } from './ProductRow';

const CHIP_WIDTHS = ['13%', '18%', '17%', '16%', '24%'] as const;
const NAME_WIDTHS = ['80%', '60%', '70%', '85%', '55%', '75%'] as const;

export function ProductListSkeleton(): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('products.loading')} style={styles.list}>
      <Skeleton width="100%" height={48} borderRadius={radii.xl} />
      <View style={styles.chips}>
        {CHIP_WIDTHS.map((chipWidth) => (
          <Skeleton key={chipWidth} width={chipWidth} height={36} borderRadius={radii.pill} />
        ))}
      </View>
      {NAME_WIDTHS.map((nameWidth) => (
        <RowCard key={nameWidth}>
          <Skeleton width={ROW_IMAGE_SIZE} height={ROW_IMAGE_SIZE} borderRadius={radii.md} />
          <View style={styles.lines}>
            <Skeleton width="35%" height={10} />
            <Skeleton width={nameWidth} height={16} />
            <Skeleton width="28%" height={14} />
          </View>
          <Skeleton width={32} height={32} borderRadius={radii.pill} />
        </RowCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  chips: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.xs },
  lines: { flex: 1, gap: spacing.sm },
});
