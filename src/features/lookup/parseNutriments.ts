import type { Nutrition, Product } from '../../db/records';

const KILOJOULES_PER_KILOCALORIE = 4.184;
const SALT_PER_SODIUM = 2.5;
const MAX_GRAMS = 100;
// Pure fat has about 900 kcal per 100 g, so a value above this is a typing error in the record.
const MAX_KILOCALORIES = 950;

interface NutrimentFields {
  nutriments: Record<string, unknown>;
  nutrition_data_per: string;
  nutrition_data_prepared_per: string;
}

/** Reads the values as sold, or else as prepared. A missing value is null, never 0. */
export function parseNutriments(
  fields: NutrimentFields,
): Pick<Product, 'nutrition' | 'nutritionBasis'> {
  const asSold = readNutrition(fields.nutriments, '_100g');
  if (asSold) {
    const isLiquid = fields.nutrition_data_per === '100ml';
    return { nutrition: asSold, nutritionBasis: isLiquid ? '100ml' : '100g' };
  }
  const prepared = readNutrition(fields.nutriments, '_prepared_100g');
  if (prepared) {
    const isLiquid = fields.nutrition_data_prepared_per === '100ml';
    return { nutrition: prepared, nutritionBasis: isLiquid ? 'prepared100ml' : 'prepared100g' };
  }
  return { nutrition: null, nutritionBasis: null };
}

function readNutrition(nutriments: Record<string, unknown>, suffix: string): Nutrition | null {
  function readAmount(nutrient: string, max = MAX_GRAMS, factor = 1): number | null {
    const amount = parseNumber(nutriments[nutrient + suffix]) * factor;
    return amount >= 0 && amount <= max ? amount : null;
  }

  const nutrition = {
    energyKcal100g:
      readAmount('energy-kcal', MAX_KILOCALORIES) ??
      readAmount('energy-kj', MAX_KILOCALORIES, 1 / KILOJOULES_PER_KILOCALORIE) ??
      readAmount('energy', MAX_KILOCALORIES, 1 / KILOJOULES_PER_KILOCALORIE),
    fat100g: readAmount('fat'),
    saturatedFat100g: readAmount('saturated-fat'),
    carbs100g: readAmount('carbohydrates'),
    sugars100g: readAmount('sugars'),
    protein100g: readAmount('proteins'),
    salt100g: readAmount('salt') ?? readAmount('sodium', MAX_GRAMS, SALT_PER_SODIUM),
  };
  return Object.values(nutrition).some((amount) => amount !== null) ? nutrition : null;
}

/** Old records hold numbers as strings. Returns NaN for anything else. */
function parseNumber(value: unknown): number {
  if (typeof value === 'number') return value;
  return typeof value === 'string' && value.trim() ? Number(value.replace(',', '.')) : NaN;
}
