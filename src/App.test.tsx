import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildProduct } from '../dev/testing/factories';
import { pressButton } from '../dev/testing/interactions';
import { renderApp } from '../dev/testing/renderApp';
import { ACCOUNT_DATABASE_NAME } from './db/accountDatabase';
import { en } from './i18n/en';

const { recovery } = en.common;

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

async function crashScanner() {
  const { services } = await renderApp({ products: [buildProduct()] });
  jest.spyOn(services.camera, 'useCameraStatus').mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await pressButton('Scan');
}

it('shows the recovery screen after a crash', async () => {
  await crashScanner();

  expect(await screen.findByText(recovery.title)).toBeOnTheScreen();
});

it('returns from the recovery screen to the products', async () => {
  await crashScanner();

  await pressButton(recovery.action);

  expect(await screen.findByText('Oat drink')).toBeOnTheScreen();
});

it('shows the recovery screen when the storage cannot be opened', async () => {
  await renderApp({
    beforeLaunch: () => createAsyncStorage(ACCOUNT_DATABASE_NAME).setItem('formatVersion', '2'),
  });

  expect(await screen.findByText(recovery.title)).toBeOnTheScreen();
});
