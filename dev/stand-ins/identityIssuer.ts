import { createHash, generateKeyPairSync, randomUUID, type KeyObject } from 'node:crypto';

import { Router, urlencoded } from 'express';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';

export const GOOGLE_CLIENT_ID = 'cartlight-dev.apps.googleusercontent.com';
export const APPLE_CLIENT = { id: 'app.cartlight', teamId: 'DEVTEAM001', keyId: 'DEVKEY0001' };

const GOOGLE_ISSUER = 'https://accounts.google.com';
const APPLE_ISSUER = 'https://appleid.apple.com';

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/**
 * Google's and Apple's server routes, and control routes that play their sign-in dialogs.
 * `appleClientKey` verifies the client secrets that the Cartlight server signs.
 */
export function createIdentityRouter(appleClientKey: KeyObject): Router {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const header = { alg: 'RS256', kid: randomUUID() };
  const identityTokensByCode = new Map<string, string>();
  const router = Router();

  function signToken(email: string, claims: JWTPayload): Promise<string> {
    return new SignJWT({ ...claims, email, sub: hashText(`${claims.iss} ${email}`) })
      .setProtectedHeader(header)
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(privateKey);
  }

  router.post('/control/identity/google', async (request, response) => {
    const { email } = request.body;
    const domain = email.split('@')[1];
    const idToken = await signToken(email, {
      iss: GOOGLE_ISSUER,
      aud: GOOGLE_CLIENT_ID,
      email_verified: true,
      hd: domain === 'gmail.com' ? undefined : domain,
    });
    response.json({ idToken });
  });

  router.post('/control/identity/apple', async (request, response) => {
    const nonce = randomUUID();
    const authorizationCode = randomUUID();
    const identityToken = await signToken(request.body.email, {
      iss: APPLE_ISSUER,
      aud: APPLE_CLIENT.id,
      email_verified: 'true',
      nonce: hashText(nonce),
    });
    identityTokensByCode.set(authorizationCode, identityToken);
    response.json({ identityToken, authorizationCode, nonce });
  });

  router.get(['/oauth2/v3/certs', '/auth/keys'], (_, response) => {
    response.json({ keys: [{ ...publicKey.export({ format: 'jwk' }), ...header, use: 'sig' }] });
  });

  router.post(['/auth/token', '/auth/revoke'], urlencoded(), (request, response, next) => {
    jwtVerify(request.body?.client_secret, appleClientKey, {
      algorithms: ['ES256'],
      issuer: APPLE_CLIENT.teamId,
      subject: APPLE_CLIENT.id,
      audience: APPLE_ISSUER,
    }).then(
      () => next(),
      () => response.status(400).json({ error: 'invalid_client' }),
    );
  });

  router.post('/auth/token', (request, response) => {
    const identityToken = identityTokensByCode.get(request.body.code);
    if (!identityTokensByCode.delete(request.body.code)) {
      response.status(400).json({ error: 'invalid_grant' });
      return;
    }
    response.json({
      access_token: randomUUID(),
      token_type: 'Bearer',
      expires_in: 3600,
      refresh_token: randomUUID(),
      id_token: identityToken,
    });
  });

  router.post('/auth/revoke', (_, response) => {
    response.end();
  });

  return router;
}
