import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components';
import { spacing, useIsNarrowLayout } from '../../../theme';
import { useAppNavigation } from '../../routes';

export function DetailFooter({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout('large');

  /** Leaves only the tabs under the Scanner. A Scanner that is open already keeps its state. */
  function openScanner(): void {
    navigation.dispatch((state) => {
      const scanner = state.routes.find(({ name }) => name === 'Scanner') ?? { name: 'Scanner' };
      return CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), scanner],
      });
    });
  }

  return (
    <View style={styles.footer}>
      <Button
        label={t('purchases.add')}
        icon={isNarrow ? undefined : 'plus'}
        variant="outline"
        onPress={() => navigation.navigate('PurchaseForm', { productId })}
        style={styles.button}
      />
      <Button
        label={t('detail.scanNext')}
        icon={isNarrow ? undefined : 'barcode-scan'}
        variant="accent"
        onPress={openScanner}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: 10 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
