import { createServer, STATUS_CODES } from 'node:http';

import express, { type ErrorRequestHandler } from 'express';
import { Server as SocketServer } from 'socket.io';

import { listenOnPort, LOOPBACK_HOST } from '../stack/ports';
import { createAccountRoutes } from './accountRoutes';
import { createAuthRoutes } from './authRoutes';
import { ProblemError } from './ProblemError';
import { createUserRegistry, type User, type UserRegistry } from './userRegistry';

/** A stand-in for the Flask server with the same routes, for tests that need no database. */
export interface MemoryServer {
  url: string;
  users: UserRegistry;
  /** The unused sign-in code of each lower-case address. */
  codesByEmail: Map<string, string>;
  /** Makes the devices of `user` pull, after a test has changed `user.records` directly. */
  emitChanged(user: User): void;
  stop(): Promise<void>;
}

export async function startMemoryServer(): Promise<MemoryServer> {
  const users = createUserRegistry();
  const codesByEmail = new Map<string, string>();
  const app = express();
  const httpServer = createServer(app);
  const sockets = new SocketServer(httpServer, { transports: ['websocket'], serveClient: false });

  sockets.use((socket, next) => {
    try {
      void socket.join(users.authenticateToken(socket.handshake.auth.token).id);
      next();
    } catch (error) {
      next(error as ProblemError);
    }
  });

  app
    .use(express.json({ limit: '8mb' }))
    .get('/health', (_request, response) => void response.json({ status: 'ok' }))
    .use('/auth', createAuthRoutes(users, codesByEmail))
    .use(createAccountRoutes(users, sockets))
    .use(sendProblem);

  return {
    url: `http://${LOOPBACK_HOST}:${await listenOnPort(httpServer)}`,
    users,
    codesByEmail,
    emitChanged: (user) => void sockets.to(user.id).emit('changed'),
    async stop() {
      httpServer.closeAllConnections();
      await sockets.close();
    },
  };
}

const sendProblem: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof ProblemError)) return next(error);
  const { status, code, message } = error;
  const problem = { status, title: STATUS_CODES[status], code, detail: message };
  response.status(status).type('application/problem+json').json(problem);
};
