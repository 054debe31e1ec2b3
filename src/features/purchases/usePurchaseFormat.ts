import { useTranslation } from 'react-i18next';

import { formatDate, formatPrice } from '../../i18n/format';
import { useLanguage } from '../../i18n/LanguageProvider';
import type { Purchase } from '../../runtime';
import { getToday } from './calendarDate';
import { toPrice } from './money';
import { computeUnitPrice } from './unitPrice';

interface PurchaseFormat {
  formatPurchasePrice(purchase: Pick<Purchase, 'price' | 'currency'>): string;
  /** "Today", or the date. */
  formatPurchaseDate(purchase: Pick<Purchase, 'date'>): string;
  /** Such as "€3.98/kg". Undefined when the label states no quantity. */
  formatUnitPrice(
    purchase: Pick<Purchase, 'price' | 'currency' | 'quantityLabel'>,
  ): string | undefined;
}

export function usePurchaseFormat(): PurchaseFormat {
  const { t } = useTranslation();
  const language = useLanguage();

  return {
    formatPurchasePrice: ({ price, currency }) => formatPrice(price, currency, language),
    formatPurchaseDate: ({ date }) =>
      date === getToday() ? t('purchases.today') : formatDate(date, language),
    formatUnitPrice({ price, currency, quantityLabel }) {
      const unitPrice = computeUnitPrice(price, quantityLabel);
      if (!unitPrice) return undefined;
      const cents = Math.round(unitPrice.cents);
      const amount = formatPrice(toPrice(Math.max(cents, 1)), currency, language);
      return t(`purchases.unitPrice.${unitPrice.quantity.unit}`, {
        price: cents === 0 ? `< ${amount}` : amount,
      });
    },
  };
}
