import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text, useAnnouncement } from '../../../components';
import type { Product } from '../../../runtime';
import { createStyles, spacing } from '../../../theme';
import { RatingIcon } from '../../rating/RatingIcon';
import { ProductSummary } from '../ProductSummary';

/** Shows the product that already has the form's barcode. */
export function OwnedProductCard({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(t('productForm.alreadyOwned'));

  return (
    <Card style={styles.card}>
      <Text variant="label" color="primary">
        {t('productForm.alreadyOwned')}
      </Text>
      <ProductSummary product={product} />
      <View style={styles.rating}>
        <RatingIcon rating={product.rating} size={24} />
        <Text variant="label" style={styles.ratingLabel}>
          {t(`rating.youRated.${product.rating}`)}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderColor: colors.primary },
  rating: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  ratingLabel: { flexShrink: 1 },
}));
