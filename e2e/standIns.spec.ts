import sharp from 'sharp';

import { createHttpIssuer } from '../dev/fakes/fakeIdentityProviders';
import { OPEN_FOOD_FACTS_ACCOUNT } from '../dev/stand-ins/open-food-facts/writeRoutes';
import { expect, generateBarcode, generateEmail, SAMPLE_PRODUCTS, test } from './support';

test.describe('identity issuer', () => {
  test('the server accepts its Google credential', async ({ request, endpoints }) => {
    const data = await createHttpIssuer(endpoints.standInsUrl).issueGoogleCredential(
      generateEmail(),
    );

    await expect(await request.post(`${endpoints.apiUrl}/auth/google`, { data })).toBeOK();
  });

  test('the server accepts its Apple credential', async ({ request, endpoints }) => {
    const data = await createHttpIssuer(endpoints.standInsUrl).issueAppleCredential(
      generateEmail(),
    );

    await expect(await request.post(`${endpoints.apiUrl}/auth/apple`, { data })).toBeOK();
  });
});

test.describe('Open Food Facts', () => {
  test.use({ baseURL: ({ endpoints }, use) => use(endpoints.standInsUrl) });

  const login = {
    user_id: OPEN_FOOD_FACTS_ACCOUNT.user,
    password: OPEN_FOOD_FACTS_ACCOUNT.password,
  };

  test('an unknown barcode gives 404 with status 0', async ({ request }) => {
    const response = await request.get(`/api/v2/product/${generateBarcode()}.json`);

    expect(response.status()).toBe(404);
    expect(await response.json()).toMatchObject({ status: 0 });
  });

  test('a fault replaces the reply for its barcode', async ({ request, openFoodFacts }) => {
    const code = await openFoodFacts.addProduct(SAMPLE_PRODUCTS.pesto);

    await openFoodFacts.setFault(code, { status: 429 });

    expect((await request.get(`/api/v2/product/${code}.json`)).status()).toBe(429);
  });

  test('add_brands appends to the stored brands', async ({ request, openFoodFacts }) => {
    const code = await openFoodFacts.addProduct(SAMPLE_PRODUCTS.pesto);

    await request.post('/cgi/product_jqm2.pl', { form: { ...login, code, add_brands: 'Verde' } });

    const response = await request.get(`/api/v2/product/${code}.json?fields=brands`);
    expect((await response.json()).product).toEqual({ brands: 'Casa Verde, Verde' });
  });

  test('a write with a wrong password gives 403', async ({ request }) => {
    const form = { ...login, password: 'wrong', code: generateBarcode() };

    expect((await request.post('/cgi/product_jqm2.pl', { form })).status()).toBe(403);
  });

  test('a repeated upload is reported as a duplicate', async ({ request }) => {
    const create = { width: 800, height: 600, channels: 3, background: 'teal' } as const;
    const buffer = await sharp({ create }).jpeg().toBuffer();
    const multipart = {
      ...login,
      code: generateBarcode(),
      imagefield: 'front_de',
      imgupload_front_de: { name: 'front.jpg', mimeType: 'image/jpeg', buffer },
    };
    await request.post('/cgi/product_image_upload.pl', { multipart });

    const response = await request.post('/cgi/product_image_upload.pl', { multipart });

    expect(await response.json()).toMatchObject({ status: 'status not ok', imgid: 1 });
  });
});
