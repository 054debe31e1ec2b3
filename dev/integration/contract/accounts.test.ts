import { createHttpClient } from '../../../src/api/httpClient';
import { stopAfterTest } from '../../testing/stopAfterTest';
import { createApi, PASSWORD, registerUser, SERVERS } from './servers';

describe.each(SERVERS)('%s', (_name, connectToServer) => {
  let server, auth, email, tokens, api;

  function postRefreshToken(url, { refreshToken }) {
    const sendRequest = createHttpClient(server.url);
    return sendRequest({ method: 'POST', url, data: { refreshToken } });
  }

  beforeEach(async () => {
    server = stopAfterTest(await connectToServer());
    ({ auth, email, tokens, api } = await registerUser(server));
  });

  it('creates a profile with the currency of the device', async () => {
    const { profile } = await api.pullPage(0);

    expect(profile).toMatchObject({
      id: tokens.userId,
      email,
      currency: 'CHF',
      language: 'system',
    });
  });

  it('signs in with the registered password', async () => {
    const { userId } = await auth.signInWithPassword({ email, password: PASSWORD });

    expect(userId).toBe(tokens.userId);
  });

  it('refuses a wrong password', async () => {
    const signIn = auth.signInWithPassword({ email, password: 'wrong password' });

    await expect(signIn).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
  });

  it('refuses a wrong code', async () => {
    const signIn = auth.signInWithCode({ email, code: '000000' });

    await expect(signIn).rejects.toMatchObject({ status: 401, code: 'invalid_code' });
  });

  it('refuses an unknown access token', async () => {
    const pull = createApi(server, 'unknown').pullPage(0);

    await expect(pull).rejects.toMatchObject({ status: 401, code: 'invalid_token' });
  });

  it('accepts a refresh token again while its successor is unused', async () => {
    await postRefreshToken('/auth/refresh', tokens);

    expect((await postRefreshToken('/auth/refresh', tokens)).userId).toBe(tokens.userId);
  });

  it('refuses the refresh token after sign-out', async () => {
    await postRefreshToken('/auth/logout', tokens);

    const refresh = postRefreshToken('/auth/refresh', tokens);

    await expect(refresh).rejects.toMatchObject({ status: 401, code: 'invalid_refresh_token' });
  });

  it('tells a device that its account is deleted', async () => {
    await api.deleteAccount();

    await expect(api.pullPage(0)).rejects.toMatchObject({ status: 401, code: 'account_deleted' });
  });
});
