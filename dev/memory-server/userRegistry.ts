import { randomUUID } from 'node:crypto';

import type { Contribution, Tokens } from '../../src/api/wireTypes';
import type { ProfileChanges } from '../../src/db/records';
import { ProblemError } from './ProblemError';
import { createRecordStore, type RecordStore } from './recordStore';

export interface User {
  id: string;
  email: string;
  password: string | null;
  records: RecordStore;
  images: Map<string, Buffer>;
  contributions: Map<string, Contribution>;
}

interface Session {
  user: User;
  accessTokens: string[];
  /** The latest refresh token, after the one that it was issued for. */
  refreshTokens: string[];
}

export interface UserRegistry {
  findUser(email: string): User | undefined;
  /** `profile` applies only to a new user. */
  findOrCreateUser(email: string, profile?: ProfileChanges): User;
  deleteUser(user: User): void;
  createSession(user: User): Tokens;
  refreshSession(refreshToken: string): Tokens;
  revokeSession(refreshToken: string): void;
  revokeAllSessions(user: User): void;
  expireAccessTokens(): void;
  authenticateToken(accessToken: string): User;
}

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function createUserRegistry(): UserRegistry {
  const usersByEmail = new Map<string, User>();
  let sessions: Session[] = [];

  function findUser(email: string): User | undefined {
    return usersByEmail.get(normalizeEmail(email));
  }

  function createUser(email: string, profile: ProfileChanges = {}): User {
    const { language = 'system', currency = 'EUR', contributeOptIn = false } = profile;
    const id = randomUUID();
    const createdAt = new Date().toISOString();
    const records = createRecordStore(id);
    const metadata = { id, email, createdAt, updatedAt: createdAt };
    records.putRecord('profile', { ...metadata, language, currency, contributeOptIn });
    const user = {
      id,
      email,
      password: null,
      records,
      images: new Map(),
      contributions: new Map(),
    };
    usersByEmail.set(email, user);
    return user;
  }

  function issueTokens(session: Session): Tokens {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    session.accessTokens.push(tokens.accessToken);
    session.refreshTokens.push(tokens.refreshToken);
    return { ...tokens, userId: session.user.id };
  }

  function getSession(isMatch: (session: Session) => boolean, refusalCode: string): Session {
    const session = sessions.find(isMatch);
    if (!session) throw new ProblemError(401, refusalCode);
    if (findUser(session.user.email) !== session.user) {
      throw new ProblemError(401, 'account_deleted');
    }
    return session;
  }

  return {
    findUser,
    findOrCreateUser: (email, profile) =>
      findUser(email) ?? createUser(normalizeEmail(email), profile),
    deleteUser: (user) => void usersByEmail.delete(user.email),
    createSession(user) {
      const session = { user, accessTokens: [], refreshTokens: [] };
      sessions.push(session);
      return issueTokens(session);
    },
    refreshSession(token) {
      const session = getSession(
        ({ refreshTokens }) => refreshTokens.includes(token),
        'invalid_refresh_token',
      );
      session.refreshTokens = [token];
      return issueTokens(session);
    },
    revokeSession(token) {
      sessions = sessions.filter(({ refreshTokens }) => !refreshTokens.includes(token));
    },
    revokeAllSessions(user) {
      sessions = sessions.filter((session) => session.user !== user);
    },
    expireAccessTokens() {
      for (const session of sessions) session.accessTokens = [];
    },
    authenticateToken: (token) =>
      getSession(({ accessTokens }) => accessTokens.includes(token), 'invalid_token').user,
  };
}
