import { fireEvent, screen } from '@testing-library/react-native';

import { buildProduct, buildTag } from '../../../dev/testing/factories';
import { fillFields, pressButton } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';
import { seedUser } from '../../../dev/testing/seedUser';

const sweet = buildTag({ name: 'Süß' });
const kids = buildTag({ name: 'kids' });
const records = {
  tags: [sweet, kids],
  products: [
    buildProduct({ name: 'Nougat', tagIds: [sweet.id, kids.id] }),
    buildProduct({ name: 'Leek' }),
  ],
};

async function openTags(options = records) {
  await renderApp(options);
  await pressButton('Tags');
}

async function renameTag(tag, name) {
  await pressButton(`Options for ${tag.name}`);
  await pressButton('Rename');
  await fillFields({ 'Tag name': name });
  await pressButton('Save');
}

async function requestDeletion(tag) {
  await pressButton(`Options for ${tag.name}`);
  await pressButton('Delete');
}

it('explains tags when there are none', async () => {
  await openTags({});

  expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
});

describe('selecting a tag', () => {
  it('replaces the search with that tag', async () => {
    await renderApp(records);
    await fillFields({ 'Search products': 'leek' });
    await pressButton('Tags');

    await pressButton('kids, 1 product');

    expect(await screen.findByText('Nougat')).toBeOnTheScreen();
    expect(screen.queryByText('Leek')).toBeNull();
  });

  it('applies the same tag again after its chip was removed', async () => {
    await openTags();
    await pressButton('kids, 1 product');
    await fireEvent.press(await screen.findByRole('checkbox', { name: 'kids', checked: true }));
    await pressButton('Tags');

    await pressButton('kids, 1 product');

    expect(await screen.findByRole('checkbox', { name: 'kids' })).toBeChecked();
  });

  it('sets no filter while the account has no products', async () => {
    const { server, account } = await renderApp({ tags: [kids] });
    await pressButton('Tags');
    await pressButton('kids, No products');

    seedUser(account, { products: [buildProduct({ name: 'Leek' })] });
    server.emitChanged(account);

    expect(await screen.findByText('Leek')).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  it.each([
    ['surrounding spaces', ' little  ones ', 'little ones'],
    ['only another case', 'Kids', 'Kids'],
    ['30 emoji', '🍬'.repeat(30), '🍬'.repeat(30)],
  ])('accepts a name with %s', async (_kind, name, expectedName) => {
    await openTags();

    await renameTag(kids, name);

    expect(
      await screen.findByRole('button', { name: `${expectedName}, 1 product` }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['süß ', 'You already have a tag with this name.'],
    ['  ', 'Enter a name.'],
    ['x'.repeat(31), 'Use at most 30 characters.'],
  ])('refuses the name %j', async (name, expectedMessage) => {
    await openTags();

    await renameTag(kids, name);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('makes its products searchable by the new name', async () => {
    await openTags();

    await renameTag(kids, 'school');
    await pressButton('Products');
    await fillFields({ 'Search products': 'school' });

    expect(await screen.findByText('Nougat')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('keeps the tag when the user cancels', async () => {
    await openTags();

    await requestDeletion(kids);
    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'kids, 1 product' })).toBeOnTheScreen();
  });

  it('ends a filter on that tag', async () => {
    await openTags();
    await pressButton('kids, 1 product');
    await pressButton('Tags');

    await requestDeletion(kids);
    await pressButton('Delete tag');
    await pressButton('Products');

    expect(await screen.findByText('Leek')).toBeOnTheScreen();
  });
});
