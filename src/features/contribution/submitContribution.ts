import { v4 as generateUuid } from 'uuid';

import type { Schemas } from '../../api/wireTypes';
import { type Account, ApiError, type Contribution } from '../../runtime';

type ContributionRequest = Schemas['ContributionRequest'];

/** Stores the server's reply, or a failed contribution. Rejects only when storage fails. */
export async function submitContribution(
  account: Account,
  fields: Omit<ContributionRequest, 'id'>,
): Promise<void> {
  const id = generateUuid();
  const reply = await sendRequest(account, { id, ...fields });
  const failure: Contribution = { id, productId: fields.productId, status: 'failed', sentAt: null };
  await account.contributions.getState().saveContribution(reply ?? failure);
}

/** Resolves to null unless the server accepts `request`. */
async function sendRequest(
  account: Account,
  request: ContributionRequest,
): Promise<Contribution | null> {
  // The server checks its copy of the opt-in and publishes its copy of the product.
  await account.sync.getState().syncNow();
  if (request.includeImage) await account.uploadImages();
  const { unsentCount, failedItems, failedProductIds } = account.sync.getState();
  if (unsentCount > failedItems.length || failedProductIds.has(request.productId)) return null;

  try {
    return await account.api.createContribution(request);
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}
