import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components';
import { type Product, useImageUri } from '../../runtime';
import { createStyles, durations } from '../../theme';

export type ProductImageFields = Pick<Product, 'imageKey' | 'imageUrlRemote'>;

/** The user's own photo takes precedence over the looked-up picture. Null while it downloads. */
export function useProductImageUri({
  imageKey,
  imageUrlRemote,
}: ProductImageFields): string | null {
  const localUri = useImageUri(imageKey);
  return imageKey ? localUri : imageUrlRemote;
}

interface ProductImageProps {
  product: ProductImageFields;
  size: number;
}

export function ProductImage({ product, size }: ProductImageProps): ReactNode {
  const styles = useStyles();
  const uri = useProductImageUri(product);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, borderRadius: size * 0.22 }]}
    >
      {uri && uri !== failedUri ? (
        <Image
          testID="product-image"
          accessibilityIgnoresInvertColors
          source={{ uri }}
          recyclingKey={uri}
          // A looked-up picture is cropped to the pack already, while a photo has room to spare.
          contentFit={product.imageKey ? 'cover' : 'contain'}
          cachePolicy="memory-disk"
          transition={durations.fast}
          onError={() => setFailedUri(uri)}
          style={styles.image}
        />
      ) : (
        <Icon name="basket-outline" color="borderStrong" size={size * 0.45} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  image: { width: '100%', height: '100%', backgroundColor: colors.imageBackground },
}));
