import express, { type Request, Router } from 'express';
import type { Server as SocketServer } from 'socket.io';

import type { Contribution } from '../../src/api/wireTypes';
import { ProblemError } from './ProblemError';
import type { User, UserRegistry } from './userRegistry';

const JPEG_SIGNATURE = Buffer.of(0xff, 0xd8, 0xff);

/** The routes that need a session. */
export function createAccountRoutes(users: UserRegistry, sockets: SocketServer): Router {
  function getUser({ headers }: Pick<Request, 'headers'>): User {
    return users.authenticateToken(headers.authorization?.replace('Bearer ', '') ?? '');
  }

  return Router()
    .post('/sync/push', (request, response) => {
      const user = getUser(request);
      const results = request.body.ops.map(user.records.applyOp);
      sockets.to(user.id).emit('changed');
      response.json({ results });
    })
    .get('/sync/pull', (request, response) => {
      response.json(getUser(request).records.readPage(Number(request.query.since)));
    })
    .put(
      '/media/:imageKey',
      express.raw({ type: 'image/jpeg', limit: '1mb' }),
      (request, response) => {
        const { images } = getUser(request);
        if (request.body.indexOf(JPEG_SIGNATURE) !== 0) {
          throw new ProblemError(422, 'invalid_image');
        }
        images.set(request.params.imageKey, request.body);
        response.sendStatus(204);
      },
    )
    .get('/media/:imageKey', (request, response) => {
      const image = getUser(request).images.get(request.params.imageKey);
      if (!image) throw new ProblemError(404, 'not_found');
      response.type('image/jpeg').send(image);
    })
    .post('/contributions', (request, response) => {
      const { records, contributions } = getUser(request);
      const { id, productId } = request.body;
      if (!records.listRecords('profile')[0]?.contributeOptIn) {
        throw new ProblemError(403, 'opt_in_required');
      }
      if (!records.listRecords('product').some((product) => product.id === productId)) {
        throw new ProblemError(404, 'unknown_product');
      }
      // As with a worker that is done at once: the reply says pending, and the first poll says sent.
      const contribution: Contribution = { id, productId, status: 'pending', sentAt: null };
      contributions.set(id, { ...contribution, status: 'sent', sentAt: new Date().toISOString() });
      response.status(202).json(contribution);
    })
    .get('/contributions/:id', (request, response) => {
      const contribution = getUser(request).contributions.get(request.params.id);
      if (!contribution) throw new ProblemError(404, 'not_found');
      response.json(contribution);
    })
    .delete('/account', (request, response) => {
      const user = getUser(request);
      users.deleteUser(user);
      sockets.in(user.id).disconnectSockets();
      response.sendStatus(204);
    });
}
