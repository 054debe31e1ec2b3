import { delay, sumBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Icon,
  ListGroup,
  ListRow,
  type ListRowProps,
  Sheet,
  Spinner,
} from '../../components';
import { useLanguage } from '../../i18n/LanguageProvider';
import { useCollection, useServices } from '../../runtime';
import { buildExportFile, type ExportKind } from './buildExportFile';

export function ExportSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { sharing } = useServices();
  const collection = useCollection((state) => state);
  const [pendingKind, setPendingKind] = useState<ExportKind | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const productCount = collection.products.size;
  const purchaseCount = sumBy(
    [...collection.purchasesByProductId.values()],
    ({ length }) => length,
  );

  async function shareExport(kind: ExportKind): Promise<void> {
    if (pendingKind) return;
    setPendingKind(kind);
    setHasFailed(false);
    try {
      // Lets the spinner render before a large collection occupies the JavaScript thread.
      await delay(0);
      await sharing.shareFile(buildExportFile(kind, collection, t, language));
    } catch {
      setHasFailed(true);
    }
    setPendingKind(null);
  }

  function getRowProps(kind: ExportKind, rowCount?: number): ListRowProps {
    const isDisabled = rowCount === 0;
    const shareIcon = !isDisabled && <Icon name="export-variant" color="textMuted" />;
    return {
      title: t(`dataExport.kinds.${kind}`),
      isDisabled,
      trailing: kind === pendingKind ? <Spinner /> : shareIcon,
      onPress: () => shareExport(kind),
    };
  }

  return (
    <Sheet title={t('dataExport.title')} onClose={onClose}>
      {hasFailed && <Banner tone="danger" icon="alert-circle" message={t('dataExport.failed')} />}
      <ListGroup footnote={t('dataExport.footnote')}>
        <ListRow
          icon="basket-outline"
          subtitle={t('dataExport.productCount', { count: productCount })}
          {...getRowProps('products', productCount)}
        />
        <ListRow
          icon="storefront-outline"
          subtitle={t('dataExport.purchaseCount', { count: purchaseCount })}
          {...getRowProps('purchases', purchaseCount)}
        />
        <ListRow
          icon="code-json"
          subtitle={t('dataExport.jsonSubtitle')}
          {...getRowProps('everything')}
        />
      </ListGroup>
    </Sheet>
  );
}
