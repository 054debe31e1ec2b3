import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ListGroup, ListRow, Sheet, Switch, Text, TextLink } from '../../components';
import type { Product } from '../../runtime';
import { spacing } from '../../theme';
import { ProductImage } from '../products/ProductImage';
import { formatBarcode } from '../scanner/formatBarcode';

const TERMS_URL = 'https://world.openfoodfacts.org/terms-of-use';

interface ContributionSheetProps {
  product: Product;
  onConfirm(includeImage: boolean): void;
  onClose(): void;
}

/** Shows what would be published and under which licence. */
export function ContributionSheet({
  product,
  onConfirm,
  onClose,
}: ContributionSheetProps): ReactNode {
  const { t } = useTranslation();
  // Consent covers one picture, and a sync can replace it while the sheet is open.
  const [confirmedImageKey, setConfirmedImageKey] = useState<string | null>(null);
  const includeImage = confirmedImageKey !== null && confirmedImageKey === product.imageKey;

  return (
    <Sheet title={t('contribution.sheet.title')} onClose={onClose}>
      <ListGroup
        title={t('contribution.sheet.published')}
        footnote={t('contribution.sheet.privacy')}
      >
        {product.barcode ? (
          <ListRow title={t('detail.barcode')} value={formatBarcode(product.barcode)} />
        ) : null}
        <ListRow title={t('contribution.sheet.name')} value={product.name} />
        {product.brand ? (
          <ListRow title={t('contribution.sheet.brand')} value={product.brand} />
        ) : null}
        {product.imageKey ? (
          <View style={styles.photoRow}>
            <ProductImage product={product} size={48} />
            <View style={styles.photoTexts}>
              <Text variant="rowTitle">{t('contribution.sheet.ownPhoto')}</Text>
              <Text variant="caption" color="textMuted">
                {includeImage
                  ? t('contribution.sheet.photoIncluded')
                  : t('contribution.sheet.photoExcluded')}
              </Text>
            </View>
            <Switch
              label={t('contribution.sheet.ownPhoto')}
              value={includeImage}
              onValueChange={(isOwnPhoto) =>
                setConfirmedImageKey(isOwnPhoto ? product.imageKey : null)
              }
            />
          </View>
        ) : null}
      </ListGroup>
      <View style={styles.license}>
        <Text variant="bodySmall">{t('contribution.sheet.license')}</Text>
        <TextLink label={t('contribution.sheet.terms')} url={TERMS_URL} />
      </View>
      <Button label={t('contribution.sheet.confirm')} onPress={() => onConfirm(includeImage)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photoRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  photoTexts: { flex: 1 },
  license: { marginBottom: -spacing.sm, paddingHorizontal: spacing.xs },
});
