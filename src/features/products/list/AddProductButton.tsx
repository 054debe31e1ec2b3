import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../../../components';
import { createStyles, radii, shadows, spacing, useIsNarrowLayout } from '../../../theme';
import { useAppNavigation } from '../../routes';

/** The split button "Add manually | Scan". With large text, the first half shows only its icon. */
export function AddProductButton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={styles.button}>
      <Touchable
        aria-label={t('products.addManually')}
        onPress={() => navigation.navigate('NewProduct')}
        style={[styles.segment, styles.manualSegment]}
      >
        <Icon name="pencil-outline" color="primary" size={20} />
        {!isNarrow && <Text variant="label">{t('products.addManuallyShort')}</Text>}
      </Touchable>
      <Touchable
        aria-label={t('products.scan')}
        onPress={() => navigation.navigate('Scanner')}
        style={[styles.segment, styles.scanSegment]}
      >
        <Icon name="barcode-scan" color="onAccent" />
        <Text variant="rowTitle" color="onAccent">
          {t('products.scan')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  segment: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 56 },
  manualSegment: {
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRightWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.xl,
    borderBottomLeftRadius: radii.xl,
  },
  scanSegment: {
    paddingHorizontal: spacing.xl,
    borderTopRightRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
    backgroundColor: colors.accent,
  },
}));
