import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Product } from '../../src/db/records';
import type { Interceptor } from './faultProxy';
import { pressButton } from './interactions';
import { replyWithJson } from './interceptors';
import { LOOKUP_ROUTE, renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';

export const BARCODE = '4012345678901';

export const replyWithOatDrink = replyWithJson({
  status: 1,
  product: {
    product_name: 'Oat drink barista',
    product_name_de: 'Haferdrink Barista',
    brands: 'Nordhafer',
    quantity: '1 l',
    image_front_url: 'https://images.example.com/front.jpg',
    labels_tags: ['en:organic'],
  },
});

/** Delays the answer to every lookup until the returned function is called. */
export function holdLookups({ network }: Pick<RenderedApp, 'network'>): () => void {
  const { promise, resolve } = Promise.withResolvers();
  const interceptor: Interceptor = (...args) => promise.then(() => replyWithOatDrink(...args));
  network.interceptRoute(LOOKUP_ROUTE, interceptor);
  return () => resolve(undefined);
}

export async function renderNewProduct(options?: RenderAppOptions): Promise<RenderedApp> {
  const app = await renderApp(options);
  await pressButton('Add manually');
  return app;
}

export async function rateAndSave(): Promise<void> {
  await fireEvent.press(await screen.findByRole('radio', { name: 'Buy again' }));
  await pressButton('Save');
}

/** Waits until the server holds exactly one product, and that product has `fields`. */
export function expectSavedProduct(app: RenderedApp, fields: Partial<Product>): Promise<void> {
  return waitFor(() => expect(app.account.records.listRecords('product')).toMatchObject([fields]));
}
