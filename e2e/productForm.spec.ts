import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { type Account, expect, test } from './support';

// What a 320 x 568 phone shows above its keyboard.
const VIEWPORT_ABOVE_KEYBOARD = { width: 320, height: 320 };

async function fillNewProduct(page: Page, name = 'Rye bread'): Promise<void> {
  await page.getByRole('button', { name: 'Add manually' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('radio', { name: 'Buy again' }).click();
}

function pollProducts(account: Account) {
  return expect.poll(async () => (await account.pullRecords()).products);
}

/** 4000 x 3000 with GPS tags. Its black left half is the top once orientation 6 is applied. */
function buildRotatedPhoto(): Promise<Buffer> {
  return sharp({ create: { width: 2000, height: 3000, channels: 3, background: 'black' } })
    .extend({ right: 2000, background: 'white' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 12/1' } })
    .jpeg()
    .toBuffer();
}

test('a library photo reaches the server and a second device upright and without EXIF', async ({
  openApp,
  openDevice,
  endpoints,
  request,
}) => {
  const { page, account, setNextLibraryPicture } = await openApp();
  const secondDevice = await openDevice(account);
  await setNextLibraryPicture(await buildRotatedPhoto());
  await fillNewProduct(page);
  await page.getByRole('button', { name: 'Add photo' }).click();
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();

  await page.getByRole('button', { name: 'Save' }).click();

  const picture = secondDevice.page.getByRole('button', { name: 'Rye bread' }).locator('img');
  await expect(picture).toHaveJSProperty('naturalHeight', 1200);

  const { products } = await account.pullRecords();
  const { accessToken } = await account.createSession();
  const response = await request.get(`${endpoints.apiUrl}/media/${products[0]?.imageKey}`, {
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  const image = sharp(await response.body());
  const metadata = await image.metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 900, height: 1200 });
  expect(metadata.exif).toBeUndefined();
  const topRightPixel = image.extract({ left: 899, top: 0, width: 1, height: 1 });
  expect([...(await topRightPixel.raw().toBuffer())]).toEqual([0, 0, 0]);
});

test('the server accepts a name of 120 characters that includes emoji', async ({ openApp }) => {
  const name = 'ä🍫'.repeat(60);
  const { page, account } = await openApp();
  await fillNewProduct(page, name);

  await page.getByRole('button', { name: 'Save' }).click();

  await pollProducts(account).toMatchObject([{ name }]);
});

test('markup, SQL and a formula in a name stay text', async ({ openApp }) => {
  const name = "=SUM(A1) <b>bold</b> '; -- {{name}}";
  const { page, account } = await openApp();
  await fillNewProduct(page, name);

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name })).toBeVisible();
  await pollProducts(account).toMatchObject([{ name }]);
});

test('a double tap on Save creates one product', async ({ openApp }) => {
  const { page } = await openApp();
  await fillNewProduct(page);

  await page.getByRole('button', { name: 'Save' }).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('1/20')).toBeVisible();
});

test('a long note and Save both fit above the keyboard of a small phone', async ({ openApp }) => {
  const { page } = await openApp({}, { viewport: VIEWPORT_ABOVE_KEYBOARD });
  await fillNewProduct(page);
  const notes = page.getByRole('textbox', { name: 'Notes' });

  await notes.fill('Crusty, and it keeps for a week.\n'.repeat(40));
  await notes.scrollIntoViewIfNeeded();

  await expect(notes).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
});

test('Save scrolls an error below the fold into view', async ({ openApp }) => {
  const { page } = await openApp({}, { viewport: { width: 320, height: 568 } });
  await page.getByRole('button', { name: 'Add manually' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Rye bread');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Choose one of the three.')).toBeInViewport({ ratio: 1 });
});
