import type { TFunction } from 'i18next';

import type { Language } from '../../i18n/resources';
import type { TextFile } from '../../services/sharing';
import type { CollectionState } from '../../store/collectionState';
import { getToday } from '../purchases/calendarDate';
import { buildProductsCsv, buildPurchasesCsv } from './csvExports';
import { buildJsonExport } from './jsonExport';

export type ExportKind = 'products' | 'purchases' | 'everything';

export function buildExportFile(
  kind: ExportKind,
  state: CollectionState,
  t: TFunction,
  language: Language,
): TextFile {
  const baseName = `cartlight-${t(`dataExport.fileNames.${kind}`)}-${getToday()}`;
  if (kind === 'everything') {
    const content = buildJsonExport(state, new Date());
    return { name: `${baseName}.json`, mimeType: 'application/json', content };
  }
  const buildContent = kind === 'products' ? buildProductsCsv : buildPurchasesCsv;
  return {
    name: `${baseName}.csv`,
    mimeType: 'text/csv',
    content: buildContent(state, t, language),
  };
}
