import type { SendRequest } from './httpClient';
import type { Contribution, PullPage, Schemas, SyncOp } from './wireTypes';

const SYNC_TIMEOUT_MS = 30_000;
const IMAGE_TIMEOUT_MS = 60_000;

/** The routes that need a session. */
export interface AccountApi {
  pushOps(ops: SyncOp[]): Promise<Schemas['PushResponse']>;
  pullPage(cursor: number): Promise<PullPage>;
  uploadImage(imageKey: string, bytes: Uint8Array): Promise<void>;
  downloadImage(imageKey: string): Promise<Uint8Array>;
  createContribution(body: Schemas['ContributionRequest']): Promise<Contribution>;
  getContribution(contributionId: string): Promise<Contribution>;
  deleteAccount(): Promise<void>;
}

export function createAccountApi(sendRequest: SendRequest): AccountApi {
  return {
    pushOps: (ops) =>
      sendRequest({ method: 'POST', url: '/sync/push', data: { ops }, timeout: SYNC_TIMEOUT_MS }),
    pullPage: (cursor) =>
      sendRequest({ url: '/sync/pull', params: { since: cursor }, timeout: SYNC_TIMEOUT_MS }),
    uploadImage: (imageKey, bytes) =>
      sendRequest({
        method: 'PUT',
        url: `/media/${imageKey}`,
        headers: { 'Content-Type': 'image/jpeg' },
        // A copy, because axios sends a view's whole buffer, which may be larger than the view.
        data: new Uint8Array(bytes),
        timeout: IMAGE_TIMEOUT_MS,
      }),
    async downloadImage(imageKey) {
      const body = await sendRequest<ArrayBuffer>({
        url: `/media/${imageKey}`,
        responseType: 'arraybuffer',
        timeout: IMAGE_TIMEOUT_MS,
      });
      return new Uint8Array(body);
    },
    createContribution: (data) => sendRequest({ method: 'POST', url: '/contributions', data }),
    getContribution: (contributionId) => sendRequest({ url: `/contributions/${contributionId}` }),
    deleteAccount: () => sendRequest({ method: 'DELETE', url: '/account' }),
  };
}
