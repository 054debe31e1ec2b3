import { memoize } from 'es-toolkit';

import { useLanguage } from '../../i18n/LanguageProvider';
import { selectProduct, useAccount, useIsOnline, useServices } from '../../runtime';
import type { AppConfig } from '../../services/config';
import { systemClock } from '../../store/clock';
import { findUpcE } from './findUpcE';
import type { ProductWithBarcode } from './lookupCandidates';
import { getLookupChanges } from './lookupChanges';
import {
  createLookupClient,
  type LookupCodes,
  type LookupPriority,
  type LookupResult,
} from './lookupClient';

// All callers share one client, because it counts the reads of the whole app.
const getLookupClient = memoize((config: AppConfig) => createLookupClient(config, systemClock));

export function useBarcodeLookup(
  priority: LookupPriority,
): (codes: LookupCodes) => Promise<LookupResult> {
  const client = getLookupClient(useServices().config);
  const language = useLanguage();
  const isOnline = useIsOnline();

  return async (codes) =>
    isOnline
      ? client.lookUpBarcode(codes, language, priority)
      : { status: 'notFound', cause: 'offline' };
}

/** Returns a function that looks a saved product up, and rejects if storing the result fails. */
export function useProductLookup(
  priority: LookupPriority,
): (product: ProductWithBarcode) => Promise<LookupResult> {
  const { collection, actions } = useAccount();
  const lookUpBarcode = useBarcodeLookup(priority);

  return async ({ id, barcode, lookupStatus }) => {
    const result = await lookUpBarcode({ lookupCode: barcode, upcE: findUpcE(barcode) });
    // During the request, the product can be edited, deleted or have its lookup dismissed.
    const product = selectProduct(collection.getState(), id);
    if (product?.lookupStatus === lookupStatus) {
      await actions.updateProduct(product.id, getLookupChanges(product, result));
    }
    return result;
  };
}
