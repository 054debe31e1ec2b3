import { Router } from 'express';

import { createProductDatabase } from './database';
import { createReadRouter } from './readRoutes';
import { createWriteRouter } from './writeRoutes';

export function createOpenFoodFactsRouter(fixtureDirectory?: string): Router {
  const database = createProductDatabase(fixtureDirectory);
  const router = Router().use(createReadRouter(database), createWriteRouter(database));

  router.patch('/control/open-food-facts/:code', (request, response) => {
    Object.assign(database.getEntry(request.params.code), request.body);
    response.sendStatus(204);
  });
  router.get('/control/open-food-facts/:code/writes', (request, response) => {
    response.json(database.getEntry(request.params.code).writes);
  });

  return router;
}
