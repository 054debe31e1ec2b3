import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { ProductChanges } from '../../../runtime';
import { getLookupChanges } from '../../lookup/lookupChanges';
import type { LookupCodes, LookupResult } from '../../lookup/lookupClient';
import { useBarcodeLookup } from '../../lookup/useLookup';
import { EMPTY_FORM_VALUES, type ProductFormValues } from './productSchema';

const PREFILLED_FIELDS = ['name', 'brand', 'imageUrlRemote'] as const;

export type FormLookupState = LookupResult | { status: 'loading' } | { status: 'dismissed' };

export interface FormLookup {
  lookupCode: string;
  state: FormLookupState;
  retryLookup(): void;
  dismissResult(): void;
}

/** Looks `codes` up and prefills the form's empty fields. Returns null while there is no code. */
export function useFormLookup(
  { getValues, resetField }: Pick<UseFormReturn<ProductFormValues>, 'getValues' | 'resetField'>,
  codes: LookupCodes | undefined,
): FormLookup | null {
  const lookUpBarcode = useBarcodeLookup('interactive');
  const [state, setState] = useState<FormLookupState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);
  const prefilledValues = useRef(new Map<(typeof PREFILLED_FIELDS)[number], string>());
  const { lookupCode, upcE } = codes ?? {};

  /** Empties the prefilled fields that the user has not edited since. */
  function discardResult(status: 'loading' | 'dismissed'): void {
    for (const [name, value] of prefilledValues.current) {
      if (getValues(name) === value) resetField(name, { defaultValue: EMPTY_FORM_VALUES[name] });
    }
    prefilledValues.current.clear();
    setState({ status });
  }

  const requestResult = useEffectEvent(lookUpBarcode);
  const resetLookup = useEffectEvent(() => discardResult('loading'));
  const applyResult = useEffectEvent((result: LookupResult) => {
    setState(result);
    if (result.status !== 'found') return;
    for (const name of PREFILLED_FIELDS) {
      const value = result.data[name];
      if (!value || getValues(name)?.trim()) continue;
      // As a default value, it is no unsaved change that closing the form would ask about.
      resetField(name, { defaultValue: value });
      prefilledValues.current.set(name, value);
    }
  });

  useEffect(() => {
    if (!lookupCode) return undefined;
    let isCurrent = true;
    void requestResult({ lookupCode, upcE }).then((result) => isCurrent && applyResult(result));
    return () => {
      isCurrent = false;
      resetLookup();
    };
  }, [lookupCode, upcE, retryCount]);

  if (!lookupCode) return null;
  return {
    lookupCode,
    state,
    retryLookup: () => setRetryCount(retryCount + 1),
    dismissResult: () => discardResult('dismissed'),
  };
}

/** The product fields that record `state`. A lookup without an answer continues after saving. */
export function toLookupFields(state: FormLookupState): ProductChanges {
  if (state.status === 'dismissed') return { lookupStatus: 'dismissed' };
  if (state.status === 'loading') return { lookupStatus: 'pending' };
  return { lookupStatus: 'pending', ...getLookupChanges({}, state) };
}
