import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../../components';
import type { Product } from '../../../runtime';
import { createStyles, spacing } from '../../../theme';
import type { ScreenProps } from '../../routes';
import { DarkHeader } from '../../shared/DarkHeader';
import { DeletedRecordScreen } from '../../shared/DeletedRecordScreen';
import { useProductImageUri } from '../ProductImage';
import { useProduct } from '../useProduct';
import { ZoomableView } from './ZoomableView';

export function ProductImageScreen({ navigation, route }: ScreenProps<'ProductImage'>): ReactNode {
  const styles = useStyles();
  const product = useProduct(route.params.productId);
  if (!product) return <DeletedRecordScreen entity="product" />;

  return (
    <View style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>
        <FullImage product={product} />
      </View>
      <DarkHeader title={product.name} onClose={navigation.goBack} />
    </View>
  );
}

function FullImage({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const uri = useProductImageUri(product);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (!uri || uri === failedUri) {
    return (
      <View style={styles.notice}>
        <Icon name="image-off-outline" color="onCamera" size={48} />
        <Text color="onCamera" align="center">
          {t('detail.image.unavailable')}
        </Text>
      </View>
    );
  }

  return (
    <ZoomableView>
      <Image
        accessible
        accessibilityIgnoresInvertColors
        accessibilityLabel={t('detail.image.label', { name: product.name })}
        source={{ uri }}
        contentFit="contain"
        cachePolicy="memory-disk"
        // Decoded at the size of the view, the picture would blur when zoomed.
        allowDownscaling={false}
        onError={() => setFailedUri(uri)}
        style={styles.image}
      />
    </ZoomableView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.cameraBackground },
  image: { flex: 1 },
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
}));
