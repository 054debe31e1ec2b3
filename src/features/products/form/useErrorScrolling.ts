import { type RefObject, useRef } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { LayoutChangeEvent } from 'react-native';
import {
  type KeyboardAwareScrollViewRef,
  KeyboardController,
} from 'react-native-keyboard-controller';

import { spacing } from '../../../theme';
import type { ProductFormValues } from './productSchema';

export interface ErrorScrolling {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Returns the `onLayout` handler for the direct child of the scroll view that holds a field. */
  trackField(name: keyof ProductFormValues): (event: LayoutChangeEvent) => void;
  scrollToFirstError(errors: FieldErrors<ProductFormValues>): Promise<void>;
}

/** Focusing the invalid field would not do, since the rating and the tags take no focus. */
export function useErrorScrolling(): ErrorScrolling {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const fieldOffsets = useRef(new Map<string, number>());

  return {
    scrollRef,
    trackField: (name) => (event) => fieldOffsets.current.set(name, event.nativeEvent.layout.y),
    async scrollToFirstError(errors) {
      // The scroll view restores its position while the keyboard closes.
      await KeyboardController.dismiss();
      const offsets = Object.keys(errors).map((name) => fieldOffsets.current.get(name) ?? 0);
      scrollRef.current?.scrollTo({ y: Math.min(...offsets) - spacing.lg });
    },
  };
}
