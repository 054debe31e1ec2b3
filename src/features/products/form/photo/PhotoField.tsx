import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet, Icon, Spinner, Text, Touchable, useToast } from '../../../../components';
import { useAccount, useServices } from '../../../../runtime';
import { createStyles, radii, spacing, useIsNarrowLayout } from '../../../../theme';
import { ProductImage } from '../../ProductImage';
import type { ProductFormControl } from '../useProductForm';
import { CameraOverlay } from './CameraOverlay';

// As high as the tallest lookup status beside it, so that the answer does not move the fields.
const PHOTO_SIZE = 104;
const COMPACT_PHOTO_SIZE = 80;

interface PhotoFieldProps {
  control: ProductFormControl;
  isImporting: boolean;
  onImportingChange(isImporting: boolean): void;
}

export function PhotoField({
  control,
  isImporting,
  onImportingChange,
}: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsNarrowLayout('medium');
  const { imagePicker } = useServices();
  const { importImage } = useAccount();
  const showToast = useToast();
  const [overlay, setOverlay] = useState<'sheet' | 'camera' | null>(null);
  const { field: imageKey } = useController({ control, name: 'imageKey' });
  const { field: imageUrlRemote } = useController({ control, name: 'imageUrlRemote' });
  const hasPicture = Boolean(imageKey.value ?? imageUrlRemote.value);
  const label = hasPicture ? t('productForm.photo.change') : t('productForm.photo.add');

  /** `getUri` resolves to null when the user cancels. */
  async function importPicture(getUri: () => Promise<string | null>): Promise<void> {
    try {
      const uri = await getUri();
      if (!uri) return;
      onImportingChange(true);
      imageKey.onChange(await importImage(uri));
    } catch {
      showToast({ message: t('productForm.photo.importFailed') });
    } finally {
      onImportingChange(false);
    }
  }

  function removePicture(): void {
    imageKey.onChange(null);
    imageUrlRemote.onChange(null);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-busy={isImporting}
        disabled={isImporting}
        onPress={() => setOverlay('sheet')}
        style={styles.button}
      >
        <ProductImage
          product={{ imageKey: imageKey.value, imageUrlRemote: imageUrlRemote.value }}
          size={isCompact ? COMPACT_PHOTO_SIZE : PHOTO_SIZE}
        />
        <View style={styles.badge}>
          {isImporting ? <Spinner /> : <Icon name="camera-outline" size={20} />}
        </View>
      </Touchable>
      {overlay === 'sheet' && (
        <ActionSheet
          title={label}
          onClose={() => setOverlay(null)}
          actions={[
            {
              title: t('productForm.photo.take'),
              icon: 'camera-outline',
              onPress: () => setOverlay('camera'),
            },
            {
              title: t('productForm.photo.choose'),
              icon: 'image-outline',
              onPress: () => importPicture(imagePicker.pickFromLibrary),
            },
            {
              title: t('productForm.photo.remove'),
              icon: 'trash-can-outline',
              tone: 'danger',
              isHidden: !hasPicture,
              onPress: removePicture,
            },
          ]}
        />
      )}
      {overlay === 'camera' && (
        <CameraOverlay
          onCapture={(uri) => importPicture(async () => uri)}
          onOpenLibrary={() => importPicture(imagePicker.pickFromLibrary)}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}

export function PhotoHint(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <Text variant="label">{t('productForm.photo.label')}</Text>
      <Text variant="caption" color="textMuted">
        {t('productForm.photo.hint')}
      </Text>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  button: { alignSelf: 'flex-start', paddingEnd: spacing.sm },
  badge: {
    position: 'absolute',
    end: 0,
    bottom: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
