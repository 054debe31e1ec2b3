import { type Product, selectProduct, useCollection } from '../../runtime';

/** Undefined once the product is deleted, here or on another device. */
export function useProduct(productId: string): Product | undefined {
  return useCollection((state) => selectProduct(state, productId));
}
