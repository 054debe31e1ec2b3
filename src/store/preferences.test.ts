import { startTestAccount } from '../../dev/testing/testAccount';
import { DEVICE_DATABASE_NAME } from '../db/deviceDatabase';

it('keeps preferences across sign-out and a restart', async () => {
  const { device } = await startTestAccount();
  device.runtime.preferences.getState().setPreferences({ appearance: 'dark' });

  await device.runtime.sessionActions.signOut();
  await device.restart();

  expect(device.runtime.preferences.getState().appearance).toBe('dark');
});

it('replaces only an unknown stored value with its default', async () => {
  const { device } = await startTestAccount();
  const storedText = JSON.stringify({ appearance: 'sepia', sortOrder: 'name' });
  device.disk.getEntries(DEVICE_DATABASE_NAME).set('preferences', storedText);

  await device.restart();

  expect(device.runtime.preferences.getState()).toMatchObject({
    appearance: 'system',
    sortOrder: 'name',
  });
});
