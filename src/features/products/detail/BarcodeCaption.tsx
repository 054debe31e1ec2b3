import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatBarcode } from '../../scanner/formatBarcode';

export function BarcodeCaption({ barcode }: { barcode: string }): ReactNode {
  const { t } = useTranslation();
  const digits = formatBarcode(barcode);

  return (
    <View style={styles.caption}>
      <Icon name="barcode" color="textMuted" />
      <Text
        selectable
        aria-label={`${t('detail.barcode')} ${digits}`}
        variant="bodySmall"
        color="textMuted"
      >
        {digits}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
