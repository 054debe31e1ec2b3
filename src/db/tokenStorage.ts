import { z } from 'zod';

import type { Tokens } from '../api/wireTypes';
import type { Keychain } from '../services/keychain';
import { parseJson } from './parseJson';

const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  userId: z.string(),
});

/** Resolves to null unless the keychain holds the tokens of `userId`. */
export async function readTokens(keychain: Keychain, userId: string): Promise<Tokens | null> {
  const tokens = tokensSchema.safeParse(parseJson(await keychain.readSecret())).data;
  return tokens?.userId === userId ? tokens : null;
}

export function writeTokens(keychain: Keychain, tokens: Tokens): Promise<void> {
  const { accessToken, refreshToken, userId } = tokens;
  return keychain.writeSecret(JSON.stringify({ accessToken, refreshToken, userId }));
}
