import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ListGroup, ListRow, Sheet, Spinner, Text } from '../../components';
import { useCollection, useSyncStatus } from '../../runtime';
import { spacing } from '../../theme';
import { findOwnedProduct } from './barcodeMatching';
import { formatBarcode } from './formatBarcode';
import type { ParsedBarcode } from './parseBarcode';

interface FirstSyncSheetProps {
  barcode: ParsedBarcode;
  /** Called when the product has arrived, or the sync has finished without it. */
  onResolve(): void;
  onAddProduct(): void;
  onClose(): void;
}

/** Holds a barcode that the phone does not know while the account's products are still missing. */
export function FirstSyncSheet({
  barcode,
  onResolve,
  onAddProduct,
  onClose,
}: FirstSyncSheetProps): ReactNode {
  const { t } = useTranslation();
  const firstSync = useSyncStatus((status) => status.firstSync);
  const syncNow = useSyncStatus((status) => status.syncNow);
  const isOwned = useCollection((state) => findOwnedProduct(state, barcode) !== undefined);
  const isResolved = isOwned || firstSync === 'done';
  const reportResolution = useEffectEvent(onResolve);

  useEffect(() => {
    if (isResolved) reportResolution();
  }, [isResolved]);

  if (isResolved) return null;

  return (
    <Sheet title={t('scanner.firstSync.title')} onClose={onClose}>
      <Text variant="bodySmall" color="textMuted">
        {t(`scanner.firstSync.message.${firstSync}`)}
      </Text>
      <ListGroup>
        <ListRow
          icon="barcode"
          title={formatBarcode(barcode.lookupCode)}
          trailing={firstSync === 'pending' && <Spinner />}
        />
      </ListGroup>
      <View style={styles.actions}>
        {firstSync === 'failed' && <Button label={t('common.retry')} onPress={syncNow} />}
        <Button label={t('scanner.firstSync.addAnyway')} variant="outline" onPress={onAddProduct} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
