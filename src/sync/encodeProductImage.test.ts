import { encodeProductImage } from './encodeProductImage';

const URI = 'file:///library/photo.heic';

function createResizer(bytesAtFullQuality) {
  return {
    encodeJpeg: jest.fn(async (_uri, { quality }) => new Uint8Array(bytesAtFullQuality * quality)),
  };
}

it('limits the longer side to 1200 px', async () => {
  const resizer = createResizer(1000);

  await encodeProductImage(resizer, URI);

  expect(resizer.encodeJpeg.mock.calls).toMatchObject([[URI, { maxSide: 1200 }]]);
});

it('lowers the quality until the JPEG fits into 1 MB', async () => {
  const bytes = await encodeProductImage(createResizer(1_800_000), URI);

  expect(bytes.byteLength).toBe(900_000);
});

it('rejects a picture that is too large at every quality', async () => {
  await expect(encodeProductImage(createResizer(9_000_000), URI)).rejects.toThrow('exceeds');
});
