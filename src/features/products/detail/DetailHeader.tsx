import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Header, IconButton, useConfirmation, useToast } from '../../../components';
import { type Product, useCollectionActions } from '../../../runtime';
import { useAppNavigation } from '../../routes';
import { useSave } from '../../shared/useSave';

interface DetailHeaderProps {
  product: Product;
  hasTitle: boolean;
}

export function DetailHeader({ product, hasTitle }: DetailHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actions = useCollectionActions();
  const requestConfirmation = useConfirmation();
  const save = useSave();
  const showToast = useToast();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function editProduct(): void {
    navigation.navigate('EditProduct', { productId: product.id });
  }

  async function deleteProduct(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('detail.delete.title'),
      message: t('detail.delete.message', { name: product.name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps this screen from reporting a deletion on another device.
    navigation.goBack();
    if (await save(actions.deleteProduct(product.id))) {
      showToast({ message: t('detail.delete.done') });
    }
  }

  return (
    <>
      <Header
        title={hasTitle ? product.name : undefined}
        titleLineCount={1}
        trailing={
          <>
            <IconButton icon="pencil-outline" label={t('detail.edit')} onPress={editProduct} />
            <IconButton
              icon="dots-horizontal"
              label={t('detail.moreActions')}
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
      {isMenuOpen && (
        <ActionSheet
          title={product.name}
          actions={[
            { title: t('detail.edit'), icon: 'pencil-outline', onPress: editProduct },
            {
              title: t('detail.delete.action'),
              icon: 'trash-can-outline',
              tone: 'danger',
              onPress: deleteProduct,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
