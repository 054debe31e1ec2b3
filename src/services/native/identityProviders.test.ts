import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Networking, Platform } from 'react-native';

import { identityProviders } from './identityProviders';

jest.mock('react-native-config', () => ({
  GOOGLE_WEB_CLIENT_ID: 'web.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
  APPLE_SERVICES_ID: 'app.cartlight.web',
  APPLE_REDIRECT_URL: 'https://api.example.com/apple-redirect',
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
  isErrorWithCode: (error) => 'code' in error,
}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: { performRequest: jest.fn(), Error: { CANCELED: '1001' }, Operation: {}, Scope: {} },
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
    ResponseType: {},
    Scope: {},
  },
}));

const { signInWithGoogle, signInWithApple } = identityProviders;

beforeEach(() => {
  jest.spyOn(Networking, 'clearCookies').mockImplementation();
});

afterEach(() => jest.clearAllMocks());

describe('Google', () => {
  const signIn = jest.mocked(GoogleSignin.signIn);

  it('returns the identity token', async () => {
    signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });

    expect(await signInWithGoogle()).toEqual({ idToken: 'token' });
  });

  it('retains no Google session', async () => {
    signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });

    await signInWithGoogle();

    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  it('returns null when the user cancels', async () => {
    signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await signInWithGoogle()).toBeNull();
  });

  it('rejects a response without a token', async () => {
    signIn.mockResolvedValue({ type: 'success', data: { idToken: null } });

    await expect(signInWithGoogle()).rejects.toThrow('no idToken');
  });
});

describe.each([
  {
    platform: 'ios',
    signIn: jest.mocked(appleAuth.performRequest),
    receiveOptions: jest.mocked(appleAuth.performRequest),
    response: { identityToken: 'token', authorizationCode: 'code' },
    cancellation: Object.assign(new Error('The operation was cancelled'), { code: '1001' }),
  },
  {
    platform: 'android',
    signIn: jest.mocked(appleAuthAndroid.signIn),
    receiveOptions: jest.mocked(appleAuthAndroid.configure),
    response: { id_token: 'token', code: 'code' },
    cancellation: new Error('E_SIGNIN_CANCELLED_ERROR'),
  },
] as const)(
  'Apple on $platform',
  ({ platform, signIn, receiveOptions, response, cancellation }) => {
    beforeEach(() => {
      jest.replaceProperty(Platform, 'OS', platform);
      signIn.mockResolvedValue(response);
    });

    it('returns the token and the code with the nonce of the request', async () => {
      const credential = await signInWithApple();

      const [{ nonce }] = receiveOptions.mock.lastCall;
      expect(credential).toEqual({ identityToken: 'token', authorizationCode: 'code', nonce });
    });

    it('uses a new nonce for each request', async () => {
      const first = await signInWithApple();
      const second = await signInWithApple();

      expect(first?.nonce).not.toBe(second?.nonce);
    });

    it('returns null when the user cancels', async () => {
      signIn.mockRejectedValue(cancellation);

      expect(await signInWithApple()).toBeNull();
    });

    it('rejects on any other error', async () => {
      signIn.mockRejectedValue(Object.assign(new Error('Request failed'), { code: '1004' }));

      await expect(signInWithApple()).rejects.toThrow('Request failed');
    });

    it('rejects a response without a token', async () => {
      signIn.mockResolvedValue({});

      await expect(signInWithApple()).rejects.toThrow('no identityToken');
    });
  },
);

describe("Apple's web flow", () => {
  it('retains no cookies', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(appleAuthAndroid.signIn).mockResolvedValue({ id_token: 'token', code: 'code' });

    await signInWithApple();

    expect(Networking.clearCookies).toHaveBeenCalled();
  });
});
