import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Field, Sheet, Text } from '../../../components';
import { type Purchase, useCollection } from '../../../runtime';
import { getToday } from '../../purchases/calendarDate';
import { CurrencyChip } from '../../purchases/CurrencyChip';
import { DateField } from '../../purchases/DateField';
import { buildPurchaseSchema } from '../../purchases/purchaseSchema';
import { getDefaultStore, getKnownSpelling } from '../../purchases/recentStores';
import { StoreField } from '../../purchases/StoreField';
import { useRecentStores } from '../../purchases/usePurchases';

/** What the purchases of one visit to a store have in common. */
export type Trip = Pick<Purchase, 'store' | 'date' | 'currency'>;

interface TripSheetProps {
  /** Null before the first price. */
  trip: Trip | null;
  onChange(trip: Trip): void;
  onClose(): void;
}

export function TripSheet({ trip, onChange, onClose }: TripSheetProps): ReactNode {
  const { t } = useTranslation();
  const recentStores = useRecentStores();
  const profileCurrency = useCollection((state) => state.profile.currency);
  const form = useForm({
    resolver: zodResolver(buildPurchaseSchema(t).pick({ store: true, date: true, currency: true })),
    defaultValues: trip ?? {
      store: getDefaultStore(recentStores, getToday()),
      date: getToday(),
      currency: profileCurrency,
    },
  });

  function confirmTrip(fields: Trip): void {
    onClose();
    onChange({ ...fields, store: getKnownSpelling(recentStores, fields.store) });
  }

  return (
    <Sheet title={t('scanner.trip.title')} onClose={onClose}>
      <Text variant="bodySmall" color="textMuted">
        {t('scanner.trip.message')}
      </Text>
      <FormProvider {...form}>
        <StoreField recentStores={recentStores} />
        <DateField />
        <Field label={t('purchases.currency')} style={styles.currencyField}>
          <CurrencyChip />
        </Field>
      </FormProvider>
      <Button label={t('scanner.trip.confirm')} onPress={form.handleSubmit(confirmTrip)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  currencyField: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
