import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { type ReactElement, useState } from 'react';

import { type Product, useAccount } from '../../runtime';
import { playRatingHaptic } from '../rating/playRatingHaptic';
import { findOwnedProduct, listVariableMeasureCandidates } from './barcodeMatching';
import { CandidateSheet } from './CandidateSheet';
import { FirstSyncSheet } from './FirstSyncSheet';
import type { ParsedBarcode } from './parseBarcode';

type Prompt =
  | { kind: 'candidates'; barcode: ParsedBarcode; candidates: Product[] }
  | { kind: 'firstSync'; barcode: ParsedBarcode };

interface BarcodeHandlers {
  onOwnedProduct(product: Product): void;
  onNewBarcode(barcode: ParsedBarcode): void;
}

interface BarcodeResolver {
  resolveBarcode(barcode: ParsedBarcode): void;
  /** The sheet to render while a barcode is neither surely owned nor surely new. */
  promptSheet: ReactElement | null;
}

/** Decides from the data on the phone whether a barcode is owned or new. */
export function useBarcodeResolver({
  onOwnedProduct,
  onNewBarcode,
}: BarcodeHandlers): BarcodeResolver {
  const { collection, sync } = useAccount();
  const [prompt, setPrompt] = useState<Prompt | null>(null);

  function showProduct(product: Product): void {
    setPrompt(null);
    playRatingHaptic(product.rating);
    onOwnedProduct(product);
  }

  function addProduct(barcode: ParsedBarcode): void {
    setPrompt(null);
    onNewBarcode(barcode);
  }

  function resolveBarcode(barcode: ParsedBarcode): void {
    const product = findOwnedProduct(collection.getState(), barcode);
    if (product) {
      showProduct(product);
      return;
    }

    void impactAsync(ImpactFeedbackStyle.Medium);
    const candidates = listVariableMeasureCandidates(collection.getState(), barcode);
    if (candidates.length > 0) setPrompt({ kind: 'candidates', barcode, candidates });
    else if (sync.getState().firstSync !== 'done') setPrompt({ kind: 'firstSync', barcode });
    else addProduct(barcode);
  }

  function renderPrompt(openPrompt: Prompt): ReactElement {
    const { barcode } = openPrompt;
    const sheetProps = { onAddProduct: () => addProduct(barcode), onClose: () => setPrompt(null) };
    return openPrompt.kind === 'candidates' ? (
      <CandidateSheet candidates={openPrompt.candidates} onSelect={showProduct} {...sheetProps} />
    ) : (
      <FirstSyncSheet barcode={barcode} onResolve={() => resolveBarcode(barcode)} {...sheetProps} />
    );
  }

  return { resolveBarcode, promptSheet: prompt && renderPrompt(prompt) };
}
