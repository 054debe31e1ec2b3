import { randomUUID } from 'node:crypto';

import { buildProduct } from '../../testing/factories';
import { buildUpsert } from '../../testing/ops';
import { stopAfterTest } from '../../testing/stopAfterTest';
import { waitUntil } from '../../testing/waitUntil';
import { registerUser, SERVERS } from './servers';

const product = buildProduct({ barcode: '4012345100013' });

describe.each(SERVERS)('%s', (_name, connectToServer) => {
  let api;

  beforeEach(async () => {
    ({ api } = await registerUser(stopAfterTest(await connectToServer())));
  });

  const request = {
    id: randomUUID(),
    productId: product.id,
    language: 'en',
    includeImage: false,
  };

  it('refuses a contribution without the opt-in', async () => {
    await expect(api.createContribution(request)).rejects.toMatchObject({
      code: 'opt_in_required',
    });
  });

  it('reports an accepted contribution as sent', async () => {
    await api.pushOps([buildUpsert('product', product)]);
    const { profile } = await api.pullPage(0);
    await api.pushOps([buildUpsert('profile', profile, { contributeOptIn: true })]);

    await api.createContribution(request);

    await waitUntil(async () =>
      expect((await api.getContribution(request.id)).status).toBe('sent'),
    );
  });
});
