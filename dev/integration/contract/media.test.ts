import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { stopAfterTest } from '../../testing/stopAfterTest';
import { registerUser, SERVERS } from './servers';

describe.each(SERVERS)('%s', (_name, connectToServer) => {
  let api;

  beforeEach(async () => {
    ({ api } = await registerUser(stopAfterTest(await connectToServer())));
  });

  it('returns an uploaded image', async () => {
    const imageKey = randomUUID();
    const create = { width: 40, height: 30, channels: 3, background: 'green' };
    await api.uploadImage(imageKey, await sharp({ create }).jpeg().toBuffer());

    const metadata = await sharp(Buffer.from(await api.downloadImage(imageKey))).metadata();

    expect(metadata).toMatchObject({ format: 'jpeg', width: 40, height: 30 });
  });

  it('refuses a file that is no JPEG', async () => {
    const upload = api.uploadImage(randomUUID(), Buffer.from('plain text'));

    await expect(upload).rejects.toMatchObject({ status: 422, code: 'invalid_image' });
  });

  it('answers 404 for an image that has not arrived', async () => {
    await expect(api.downloadImage(randomUUID())).rejects.toMatchObject({ status: 404 });
  });
});
