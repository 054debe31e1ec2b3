import type { Page } from '@playwright/test';

import { buildSampleProduct, expect, test } from './support';

/** Moves two fingers apart, from 80 px to 320 px, around the middle of the screen. */
async function spreadFingers(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let offset = 40; offset <= 160; offset += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 40 ? 'touchStart' : 'touchMove',
      touchPoints: [195 - offset, 195 + offset].map((x, id) => ({ id, x, y: 422 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a pinch enlarges the full-screen picture', async ({ openApp }) => {
  const { page } = await openApp({ products: [buildSampleProduct('pesto')] }, { hasTouch: true });
  await page.getByRole('button', { name: 'Pesto Genovese' }).click();
  await page.getByRole('button', { name: 'Enlarge picture' }).click();
  const picture = page.getByRole('img', { name: 'Picture of Pesto Genovese' });
  const getWidth = () => picture.evaluate((element) => element.getBoundingClientRect().width);
  const initialWidth = await getWidth();

  await spreadFingers(page);

  await expect.poll(getWidth).toBeGreaterThan(2 * initialWidth);
});
