import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../../../../dev/testing/interactions';
import {
  expectSavedProduct,
  rateAndSave,
  renderNewProduct,
} from '../../../../../dev/testing/productForm';

async function choosePhotoAction(action, options) {
  const app = await renderNewProduct(options);
  await pressButton('Add photo');
  await pressButton(action);
  return app;
}

it('saves a photo from the camera after asking for the permission', async () => {
  const fakeState = { cameraPermission: 'undetermined' };
  const app = await choosePhotoAction('Take a photo', { fakeState });

  await pressButton('Shutter');
  await screen.findByRole('button', { name: 'Change photo' });
  await fillFields({ Name: 'Rye bread' });
  await rateAndSave();

  await expectSavedProduct(app, { imageKey: expect.any(String) });
});

it.each([
  { cameraPermission: 'denied' },
  { cameraCondition: 'missing' },
  { cameraCondition: 'failing' },
])('offers the library instead of the camera with %j', async (fakeState) => {
  await choosePhotoAction('Take a photo', { fakeState });

  await pressButton('Choose from library');

  expect(await screen.findByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
});

it('stays without a photo when the library is cancelled', async () => {
  await choosePhotoAction('Choose from library', { fakeState: { libraryPictureUri: null } });

  expect(screen.getByRole('button', { name: 'Add photo' })).toBeEnabled();
});

it('reports a picture that cannot be decoded', async () => {
  const imageResizer = { encodeJpeg: () => Promise.reject(new Error('Unsupported format')) };

  await choosePhotoAction('Choose from library', { services: { imageResizer } });

  expect(await screen.findByText(/That picture couldn’t be added/)).toBeOnTheScreen();
});

it('disables Save until the picture is imported', async () => {
  const imageResizer = { encodeJpeg: () => new Promise(() => undefined) };

  await choosePhotoAction('Choose from library', { services: { imageResizer } });

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
