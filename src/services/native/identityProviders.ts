import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { GoogleSignin, isErrorWithCode } from '@react-native-google-signin/google-signin';
import { noop } from 'es-toolkit';
import { Networking, Platform } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import type { AppleCredential, GoogleCredential, IdentityProviders } from '../identityProviders';
import { appleSettingsSchema, googleSettingsSchema, readSettings } from './buildConfig';

// Settings are read on use, so that a debug build starts without a .env.

async function signInWithGoogle(): Promise<GoogleCredential | null> {
  const settings = readSettings(googleSettingsSchema);
  GoogleSignin.configure({
    webClientId: settings.GOOGLE_WEB_CLIENT_ID,
    iosClientId: settings.GOOGLE_IOS_CLIENT_ID,
  });
  await GoogleSignin.hasPlayServices();

  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  // Only the token is needed. A retained Google session would skip the next account chooser.
  await GoogleSignin.signOut();

  const { idToken } = response.data;
  if (!idToken) throw new Error('Google sign-in returned no idToken');
  return { idToken };
}

type AppleResponse = { identityToken?: string | null; authorizationCode: string | null };

async function openAppleSheet(nonce: string): Promise<AppleResponse | null> {
  try {
    return await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
      nonce,
    });
  } catch (error) {
    if (isErrorWithCode(error) && error.code === appleAuth.Error.CANCELED) return null;
    throw error;
  }
}

async function openAppleWebFlow(nonce: string): Promise<AppleResponse | null> {
  const settings = readSettings(appleSettingsSchema);
  appleAuthAndroid.configure({
    clientId: settings.APPLE_SERVICES_ID,
    redirectUri: settings.APPLE_REDIRECT_URL,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.EMAIL,
    nonce,
  });
  try {
    const response = await appleAuthAndroid.signIn();
    return { identityToken: response.id_token, authorizationCode: response.code };
  } catch (error) {
    // The Android module reports a cancellation in the error's message, not in its code.
    if (error instanceof Error && error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED) {
      return null;
    }
    throw error;
  } finally {
    // The web view's cookies would keep the Apple Account's session after sign-out.
    Networking.clearCookies(noop);
  }
}

async function signInWithApple(): Promise<AppleCredential | null> {
  const nonce = generateUuid();
  const response = await (Platform.OS === 'ios' ? openAppleSheet(nonce) : openAppleWebFlow(nonce));
  if (!response) return null;

  const { identityToken, authorizationCode } = response;
  if (!identityToken) throw new Error('Apple sign-in returned no identityToken');
  return { identityToken, authorizationCode, nonce };
}

export const identityProviders: IdentityProviders = { signInWithGoogle, signInWithApple };
