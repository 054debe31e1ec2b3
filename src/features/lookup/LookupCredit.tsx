import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '../../components';
import { useServices } from '../../runtime';
import { spacing } from '../../theme';

/** The attribution that the licences of Open Food Facts require wherever its data is shown. */
export function LookupCredit({ barcode }: { barcode: string }): ReactNode {
  const { t } = useTranslation();
  const { openFoodFactsUrl } = useServices().config;

  return (
    <View style={styles.credit}>
      <TextLink label={t('lookup.credit')} url={`${openFoodFactsUrl}/product/${barcode}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
