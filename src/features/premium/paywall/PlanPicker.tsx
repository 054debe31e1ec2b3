import { orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, RadioIcon, Skeleton, Text, Touchable } from '../../../components';
import { formatPrice } from '../../../i18n/format';
import { useLanguage } from '../../../i18n/LanguageProvider';
import type { Plan, PlanId } from '../../../services/billing';
import { createStyles, radii, spacing } from '../../../theme';
import { computeMonthlyEquivalent, computeYearlySavingPercent } from './planPricing';

const PLAN_HEIGHT = 62;

interface PlanPickerProps {
  plans: Plan[];
  selectedPlanId: PlanId | undefined;
  onSelect(planId: PlanId): void;
  isDisabled: boolean;
}

export function PlanPicker({
  plans,
  selectedPlanId,
  onSelect,
  isDisabled,
}: PlanPickerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const savingPercent = computeYearlySavingPercent(plans);

  return (
    <View role="radiogroup" style={styles.plans}>
      {orderBy(plans, ['priceMicros'], ['desc']).map((plan) => (
        <Touchable
          key={plan.id}
          role="radio"
          aria-checked={plan.id === selectedPlanId}
          disabled={isDisabled}
          onPress={() => onSelect(plan.id)}
          style={[styles.plan, plan.id === selectedPlanId && styles.selectedPlan]}
        >
          <RadioIcon isSelected={plan.id === selectedPlanId} />
          <View style={styles.description}>
            <View style={styles.title}>
              <Text variant="rowTitle">{t(`premium.paywall.plans.${plan.id}`)}</Text>
              {plan.id === 'yearly' && savingPercent > 0 && (
                <Badge
                  tone="accent"
                  label={t('premium.paywall.saving', { percent: savingPercent })}
                />
              )}
            </View>
            {plan.id === 'yearly' && (
              <Text variant="caption" color="textMuted">
                {t('premium.paywall.monthlyEquivalent', {
                  price: formatPrice(computeMonthlyEquivalent(plan), plan.currency, language),
                })}
              </Text>
            )}
          </View>
          <Text variant="subtitle">{plan.displayPrice}</Text>
        </Touchable>
      ))}
    </View>
  );
}

export function PlanPickerSkeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('premium.paywall.loading')}
      style={styles.plans}
    >
      <Skeleton width="100%" height={PLAN_HEIGHT} borderRadius={radii.lg} />
      <Skeleton width="100%" height={PLAN_HEIGHT} borderRadius={radii.lg} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  plans: { gap: 10 },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: PLAN_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  selectedPlan: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  description: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
