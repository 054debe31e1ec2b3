import { fireEvent, screen } from '@testing-library/react-native';

import { buildTag } from '../../../../../dev/testing/factories';
import { fillFields, pressButton } from '../../../../../dev/testing/interactions';
import {
  expectSavedProduct,
  rateAndSave,
  renderNewProduct,
} from '../../../../../dev/testing/productForm';

async function typeTag(name) {
  await pressButton('New tag');
  await fillFields({ 'Tag name': name });
  await pressButton(/^(Create|Done)/);
}

it('creates a new tag together with the product', async () => {
  const app = await renderNewProduct();
  await fillFields({ Name: 'Rye bread' });
  await typeTag(' bakery ');

  await rateAndSave();

  await expectSavedProduct(app, { tagIds: [expect.any(String)] });
  expect(app.account.records.listRecords('tag')).toMatchObject([{ name: 'bakery' }]);
});

it('creates no tag when the form is discarded', async () => {
  await renderNewProduct();
  await typeTag('bakery');

  await pressButton('Close');
  await pressButton('Discard');

  await pressButton('Add manually');
  await screen.findByRole('button', { name: 'New tag' });
  expect(screen.queryByText('bakery')).not.toBeOnTheScreen();
});

it('selects the existing tag for another spelling of its name', async () => {
  await renderNewProduct({ tags: [buildTag({ name: 'Süß' })] });

  await typeTag('süß ');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Süß');
});

it('refuses a tag name of 31 characters', async () => {
  await renderNewProduct();

  await typeTag('a'.repeat(31));

  expect(screen.getByText('Use at most 30 characters.')).toBeOnTheScreen();
});

it('finds one tag among hundreds', async () => {
  const aisles = Array.from({ length: 500 }, (_, index) => buildTag({ name: `aisle ${index}` }));
  await renderNewProduct({ tags: [...aisles, buildTag({ name: 'Käse' })] });

  await pressButton('Add tag');
  await fillFields({ 'Find or create a tag': 'kaese' });
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Käse' }));
  await pressButton('Done');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Käse');
});
