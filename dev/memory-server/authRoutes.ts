import { randomInt } from 'node:crypto';

import { Router } from 'express';

import type { Schemas } from '../../src/api/wireTypes';
import { ProblemError } from './ProblemError';
import { normalizeEmail, type User, type UserRegistry } from './userRegistry';

/** `codesByEmail` stands in for the mailbox. An identity token is the plain email address. */
export function createAuthRoutes(users: UserRegistry, codesByEmail: Map<string, string>): Router {
  function findOrCreateUser(email: string, currency?: string | null): User {
    return users.findOrCreateUser(email, { currency: currency ?? undefined });
  }

  function redeemCode({ email, code, currency }: Schemas['CodeSignIn']): User {
    if (codesByEmail.get(normalizeEmail(email)) !== code) {
      throw new ProblemError(401, 'invalid_code');
    }
    codesByEmail.delete(normalizeEmail(email));
    return findOrCreateUser(email, currency);
  }

  return Router()
    .post('/code/request', ({ body }, response) => {
      codesByEmail.set(normalizeEmail(body.email), String(randomInt(100_000, 1_000_000)));
      response.sendStatus(204);
    })
    .post('/code/verify', ({ body }, response) => {
      response.json(users.createSession(redeemCode(body)));
    })
    .post(['/email/register', '/password/reset'], ({ body }, response) => {
      const user = redeemCode(body);
      user.password = body.password;
      users.revokeAllSessions(user);
      response.json(users.createSession(user));
    })
    .post('/email/login', ({ body }, response) => {
      const user = users.findUser(body.email);
      if (!user || user.password !== body.password) {
        throw new ProblemError(401, 'invalid_credentials');
      }
      response.json(users.createSession(user));
    })
    .post(['/google', '/apple'], ({ body }, response) => {
      const user = findOrCreateUser(body.idToken ?? body.identityToken, body.currency);
      response.json(users.createSession(user));
    })
    .post('/refresh', ({ body }, response) => {
      response.json(users.refreshSession(body.refreshToken));
    })
    .post('/logout', ({ body }, response) => {
      users.revokeSession(body.refreshToken);
      response.sendStatus(204);
    });
}
