import axios from 'axios';
import { retry } from 'es-toolkit';

import type { MailMessage } from './server';

export interface MailboxClient {
  /** Newest first. */
  listMessages(email: string): Promise<MailMessage[]>;
  /** Waits for a mail to `email` that this client has not read, and resolves to its code. */
  readCode(email: string): Promise<string>;
}

export function createMailboxClient(standInsUrl: string): MailboxClient {
  const readCounts = new Map<string, number>();

  async function listMessages(email: string): Promise<MailMessage[]> {
    return (await axios.get(`${standInsUrl}/mailbox/messages`, { params: { to: email } })).data;
  }

  async function readNewCode(email: string): Promise<string> {
    const messages = await listMessages(email);
    const code = messages[0]?.text.match(/\b\d{6}\b/)?.[0];
    if (!code || messages.length === readCounts.get(email)) {
      throw new Error(`No unread mail with a code for ${email}`);
    }
    readCounts.set(email, messages.length);
    return code;
  }

  return {
    listMessages,
    readCode: (email) => retry(() => readNewCode(email), { retries: 400, delay: 50 }),
  };
}
