import axios from 'axios';

import { type Account, signInToAccount } from '../../dev/stack/accounts';
import { createMailboxClient } from '../../dev/stand-ins/mailbox/client';
import { getEndpoints } from './endpoints';

/** Ends every session by resetting the password to itself. Resolves to a newly signed-in client. */
export async function revokeSessions({ email, password }: Account): Promise<Account> {
  const endpoints = getEndpoints();
  const client = axios.create({ baseURL: endpoints.apiUrl });
  const mailbox = createMailboxClient(endpoints.standInsUrl);
  // Marks the registration mail as read.
  await mailbox.readCode(email);

  await client.post('/auth/code/request', { email, language: 'en' });
  const code = await mailbox.readCode(email);
  await client.post('/auth/password/reset', { email, password, code });
  return signInToAccount(endpoints, { email, password });
}
