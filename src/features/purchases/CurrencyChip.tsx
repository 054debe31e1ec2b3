import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components';
import { CurrencySheet } from './CurrencySheet';

interface CurrencyChipProps {
  value: string;
  onChange(currency: string): void;
}

export function CurrencyChip({ value, onChange }: CurrencyChipProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Chip
        label={value}
        accessibilityLabel={`${t('purchases.currency')}, ${value}`}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CurrencySheet
          selectedCurrency={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
