import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildProduct, buildTag } from '../../../../dev/testing/factories';
import { fillFields, pressButton } from '../../../../dev/testing/interactions';
import { dropRequest, stallRequest } from '../../../../dev/testing/interceptors';
import { renderApp } from '../../../../dev/testing/renderApp';
import { seedUser } from '../../../../dev/testing/seedUser';
import * as productTitleModule from '../ProductTitle';

const snacks = buildTag({ name: 'snacks' });
const crisps = buildProduct({
  name: 'Crisps',
  rating: 'red',
  tagIds: [snacks.id],
  updatedAt: '2025-10-02T09:00:00.000Z',
});
const cheese = buildProduct({ name: 'Bergkäse', rating: 'green' });
const records = { tags: [snacks], products: [crisps, cheese] };

async function expectListedNames(expectedNames) {
  await waitFor(() => {
    const labels = screen
      .queryAllByTestId('product-row')
      .map((row) => row.props.accessibilityLabel);
    expect(labels.map((label) => label.split(', ')[0])).toEqual(expectedNames);
  });
}

async function pressChip(name) {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

function buildProducts(productCount) {
  return range(productCount).map((index) => buildProduct({ name: `Product ${index}` }));
}

afterEach(() => jest.restoreAllMocks());

describe('search and filters', () => {
  it('searches while every request hangs', async () => {
    await renderApp({
      ...records,
      beforeLaunch: ({ network }) => network.interceptRoute('', stallRequest),
    });

    await fillFields({ 'Search products': 'kaese' });

    await expectListedNames(['Bergkäse']);
  });

  it.each(['Never again, 1 product', 'snacks'])('filters by the chip "%s"', async (name) => {
    await renderApp(records);

    await pressChip(name);

    await expectListedNames(['Crisps']);
  });

  it('removes the selected chips with All', async () => {
    await renderApp(records);
    await pressChip('snacks');

    await pressChip('All');

    expect(await screen.findByText('Bergkäse')).toBeOnTheScreen();
  });

  it('clears the query and the chips when nothing matches', async () => {
    await renderApp(records);
    await pressChip('snacks');
    await fillFields({ 'Search products': 'liquorice' });

    await pressButton('Clear');

    expect(await screen.findByText('Bergkäse')).toBeOnTheScreen();
  });
});

it('remembers the sort order after a relaunch', async () => {
  const { relaunch } = await renderApp(records);
  await expectListedNames(['Crisps', 'Bergkäse']);

  await pressButton('Sort order: Last updated');
  await fireEvent.press(screen.getByRole('radio', { name: 'Name' }));
  await relaunch();

  await expectListedNames(['Bergkäse', 'Crisps']);
});

it('renders only the row of an edited product again', async () => {
  const renderTitle = jest.spyOn(productTitleModule, 'ProductTitle');
  const { server, account } = await renderApp({ products: [...buildProducts(4), cheese] });
  await screen.findByText('Bergkäse');
  renderTitle.mockClear();

  seedUser(account, {
    products: [{ ...cheese, name: 'Alpkäse', updatedAt: new Date().toISOString() }],
  });
  server.emitChanged(account);
  await screen.findByText('Alpkäse');

  expect(renderTitle.mock.calls.map(([{ product }]) => product.name)).toEqual(['Alpkäse']);
});

it('pulls changes on pull-to-refresh', async () => {
  const { account } = await renderApp({
    ...records,
    beforeLaunch: ({ network }) => network.blockSockets(),
  });
  const list = await screen.findByTestId('product-list');
  await act(() => list.props.refreshControl.props.onRefresh());
  await waitFor(() => expect(list.props.refreshControl.props.refreshing).toBe(false));
  seedUser(account, { products: [buildProduct({ name: 'Pesto' })] });

  await act(() => list.props.refreshControl.props.onRefresh());

  expect(await screen.findByText('Pesto')).toBeOnTheScreen();
});

describe('first sync', () => {
  it('shows a skeleton instead of the empty state while it runs', async () => {
    await renderApp({
      ...records,
      hasSynced: false,
      beforeLaunch: ({ network }) => network.interceptRoute('GET /sync/pull', stallRequest),
    });

    expect(await screen.findByLabelText('Loading your products')).toBeOnTheScreen();
    expect(screen.queryByText(/No products yet/)).toBeNull();
  });

  it('loads the products with Retry after a failure', async () => {
    let restoreNetwork;
    await renderApp({
      ...records,
      hasSynced: false,
      beforeLaunch({ network }) {
        restoreNetwork = network.interceptRoute('GET /sync/pull', dropRequest);
      },
    });
    await screen.findByText('Your products didn’t load');

    restoreNetwork();
    await pressButton('Retry');

    await expectListedNames(['Crisps', 'Bergkäse']);
  });

  it('says that the list is incomplete when a product was saved before it', async () => {
    await renderApp({
      ...records,
      hasSynced: false,
      fakeState: { isOnline: false },
      beforeLaunch: ({ device }) => device.actions.createProduct({ name: 'Pesto', rating: 'red' }),
    });

    expect(await screen.findByText(/products may be missing/)).toBeOnTheScreen();
  });
});

describe('free limit', () => {
  it('opens the Paywall from the counter', async () => {
    await renderApp(records);

    await fireEvent.press(await screen.findByText('2/20'));

    expect(await screen.findByText('Room for every product')).toBeOnTheScreen();
  });

  it.each([
    [19, 'Room for 1 more'],
    [20, 'Your free plan is full.'],
    [22, /^You keep all your products/],
  ])('explains the limit at %i products', async (productCount, expectedMessage) => {
    await renderApp({ products: buildProducts(productCount) });

    expect(await screen.findByText(`${productCount}/20`)).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('shows no counter with Premium', async () => {
    await renderApp({ ...records, premium: true });
    await screen.findByText('Crisps');

    expect(screen.queryByText('2/20')).toBeNull();
  });
});
