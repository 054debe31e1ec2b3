import { Router } from 'express';

import { createMemoryStoreState } from '../fakes/storeState';

/** The server side of `createHttpStoreState`. */
export function createStoreAccountRouter(): Router {
  const storeState = createMemoryStoreState();
  const router = Router();
  router
    .route('/control/store-accounts/:storeAccount')
    .get(async (request, response) => {
      response.json({
        subscription: await storeState.getSubscription(request.params.storeAccount),
      });
    })
    .put(async (request, response) => {
      await storeState.setSubscription(request.params.storeAccount, request.body.subscription);
      response.sendStatus(204);
    });
  return router;
}
