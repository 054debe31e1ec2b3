import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ListGroup, Section, Text } from '../../../components';
import type { Nutrition, Product } from '../../../runtime';
import { spacing } from '../../../theme';

/** In the order of a European nutrition label. */
const NUTRIENTS: { name: keyof Nutrition; isSubtotal?: boolean; fractionDigits: number }[] = [
  { name: 'energyKcal100g', fractionDigits: 0 },
  { name: 'fat100g', fractionDigits: 1 },
  { name: 'saturatedFat100g', isSubtotal: true, fractionDigits: 1 },
  { name: 'carbs100g', fractionDigits: 1 },
  { name: 'sugars100g', isSubtotal: true, fractionDigits: 1 },
  { name: 'protein100g', fractionDigits: 1 },
  { name: 'salt100g', fractionDigits: 2 },
];

/** Premium: the nutrition table and the ingredients. */
export function NutritionSections({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const { nutrition, nutritionBasis, ingredientsText } = product;

  return (
    <>
      {nutrition ? (
        <ListGroup title={t(`premium.nutritionTitle.${nutritionBasis ?? '100g'}`)}>
          {NUTRIENTS.map((nutrient) => (
            <NutrientRow key={nutrient.name} amount={nutrition[nutrient.name]} {...nutrient} />
          ))}
        </ListGroup>
      ) : (
        <TextSection title={t('premium.features.nutrition')} text={null} />
      )}
      <TextSection title={t('premium.features.ingredients')} text={ingredientsText} />
    </>
  );
}

type NutrientRowProps = (typeof NUTRIENTS)[number] & { amount: number | null | undefined };

function NutrientRow({ name, isSubtotal, fractionDigits, amount }: NutrientRowProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible style={[styles.row, isSubtotal && styles.subtotalRow]}>
      <Text variant="bodySmall" color={isSubtotal ? 'textMuted' : 'text'} style={styles.name}>
        {t(`premium.nutrients.${name}`)}
      </Text>
      {amount == null ? (
        <Text variant="bodySmall" color="textMuted">
          {t('premium.noData')}
        </Text>
      ) : (
        <Text variant="label">
          {t(name === 'energyKcal100g' ? 'premium.kilocalories' : 'premium.grams', {
            amount,
            maximumFractionDigits: fractionDigits,
          })}
        </Text>
      )}
    </View>
  );
}

function TextSection({ title, text }: { title: string; text: string | null }): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={title}>
      <Card>
        <Text selectable variant="bodySmall" color={text ? 'text' : 'textMuted'}>
          {text ?? t('premium.noData')}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  subtotalRow: { paddingLeft: spacing.xxl },
  name: { flex: 1 },
});
