import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Header, Screen } from '../../components';
import { spacing } from '../../theme';
import { ProductSummary } from '../products/ProductSummary';
import { useProduct } from '../products/useProduct';
import type { ScreenProps } from '../routes';
import { DeletedRecordScreen } from '../shared/DeletedRecordScreen';
import { PurchaseRow } from './PurchaseRow';
import { NoPurchasesRow } from './PurchaseSection';
import { usePurchases } from './usePurchases';

export function PurchasesScreen({ navigation, route }: ScreenProps<'Purchases'>): ReactNode {
  const { t } = useTranslation();
  const { productId } = route.params;
  const product = useProduct(productId);
  const purchases = usePurchases(productId);
  if (!product) return <DeletedRecordScreen entity="product" />;

  return (
    <Screen
      header={<Header title={t('purchases.title')} />}
      footer={
        <Button
          label={t('purchases.add')}
          icon="plus"
          onPress={() => navigation.navigate('PurchaseForm', { productId })}
        />
      }
      isScrollable={false}
    >
      <FlashList
        data={purchases}
        keyExtractor={(purchase) => purchase.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<ProductSummary product={product} />}
        ListHeaderComponentStyle={styles.summary}
        ListEmptyComponent={NoPurchasesRow}
        renderItem={({ item }) => (
          <Card isFlush style={styles.row}>
            <PurchaseRow purchase={item} />
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  summary: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  row: { marginBottom: spacing.sm },
});
