import { useState } from 'react';

export interface PriceDraft {
  text: string;
  error: string | undefined;
  /** Also clears `error`. */
  setText(text: string): void;
  setError(error: string | undefined): void;
}

interface DraftState {
  productId: string | undefined;
  text: string;
  error?: string;
}

/** The unsaved price of `productId`. It is stored with that id, so no other product can get it. */
export function usePriceDraft(productId: string | undefined): PriceDraft {
  const [state, setState] = useState<DraftState>({ productId, text: '' });
  const { text = '', error } = state.productId === productId ? state : {};

  return {
    text,
    error,
    setText: (newText) => setState({ productId, text: newText }),
    setError: (newError) => setState({ productId, text, error: newError }),
  };
}
