import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Sheet, Text, Touchable } from '../../../components';
import { type Product, type Rating, useCollectionActions } from '../../../runtime';
import { radii, spacing, useTheme } from '../../../theme';
import { RatingIcon } from '../../rating/RatingIcon';
import { RatingPicker } from '../../rating/RatingPicker';
import { RATING_STYLES } from '../../rating/ratings';
import { useSave } from '../../shared/useSave';

/** Shows the product's rating, and changes it in a sheet. */
export function RatingButton({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const actions = useCollectionActions();
  const save = useSave();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { soft, text } = RATING_STYLES[product.rating];
  const label = t(`rating.label.${product.rating}`);

  function changeRating(rating: Rating): void {
    setIsSheetOpen(false);
    void save(actions.updateProduct(product.id, { rating }));
  }

  return (
    <>
      <Touchable
        aria-label={t('detail.changeRating', { rating: label })}
        hitSlop={spacing.xs}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, { backgroundColor: colors[soft] }]}
      >
        <RatingIcon rating={product.rating} size={22} />
        <Text variant="label" color={text} style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-down" color={text} size={18} />
      </Touchable>
      {isSheetOpen && (
        <Sheet title={t('rating.question')} onClose={() => setIsSheetOpen(false)}>
          <RatingPicker value={product.rating} onChange={changeRating} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 36,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, paddingStart: 2 },
});
