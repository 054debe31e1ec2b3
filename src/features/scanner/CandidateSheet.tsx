import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ListGroup, Sheet, Text } from '../../components';
import type { Product } from '../../runtime';
import { spacing } from '../../theme';
import { RatedProductRow } from '../products/detail/RatedProductRow';

interface CandidateSheetProps {
  candidates: Product[];
  onSelect(product: Product): void;
  onAddProduct(): void;
  onClose(): void;
}

/** Asks whether a variable-measure barcode is another pack of an owned product. */
export function CandidateSheet({
  candidates,
  onSelect,
  onAddProduct,
  onClose,
}: CandidateSheetProps): ReactNode {
  const { t } = useTranslation();
  const onlyCandidate = candidates.length === 1 ? candidates[0] : undefined;

  return (
    <Sheet title={t('scanner.weighedGoods.title', { count: candidates.length })} onClose={onClose}>
      <Text variant="bodySmall" color="textMuted">
        {t('scanner.weighedGoods.message')}
      </Text>
      <ListGroup>
        {candidates.map((product) => (
          <RatedProductRow key={product.id} product={product} onPress={() => onSelect(product)} />
        ))}
      </ListGroup>
      <View style={styles.actions}>
        {onlyCandidate && (
          <Button
            label={t('scanner.weighedGoods.confirm')}
            onPress={() => onSelect(onlyCandidate)}
          />
        )}
        <Button label={t('scanner.weighedGoods.reject')} variant="outline" onPress={onAddProduct} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
