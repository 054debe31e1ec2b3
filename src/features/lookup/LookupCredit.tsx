import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '../../components';
import { useServices } from '../../runtime';

/** The attribution that the licences of Open Food Facts require wherever its data is shown. */
export function LookupCredit({ barcode }: { barcode: string }): ReactNode {
  const { t } = useTranslation();
  const { openFoodFactsUrl } = useServices().config;

  return <TextLink label={t('lookup.credit')} url={`${openFoodFactsUrl}/product/${barcode}`} />;
}
