import { generateKeyPairSync } from 'node:crypto';
import { createServer } from 'node:http';

import cors from 'cors';
import express from 'express';

import { closeHttpServer, listenOnPort, LOOPBACK_HOST } from '../stack/ports';
import { APPLE_CLIENT, createIdentityRouter, GOOGLE_CLIENT_ID } from './identityIssuer';
import { createMailbox } from './mailbox/server';
import { createOpenFoodFactsRouter } from './open-food-facts/router';
import { OPEN_FOOD_FACTS_ACCOUNT } from './open-food-facts/writeRoutes';
import { createStoreAccountRouter } from './storeAccounts';

export interface StandInOptions {
  host?: string;
  /** Both ports default to a free one. */
  httpPort?: number;
  smtpPort?: number;
  fixtureDirectory?: string;
}

export interface StandIns {
  url: string;
  /** The settings that point the Cartlight server at these stand-ins. */
  serverEnvironment: Record<string, string>;
  stop(): Promise<void>;
}

export async function startStandIns(options: StandInOptions = {}): Promise<StandIns> {
  const { host = LOOPBACK_HOST } = options;
  const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const mailbox = createMailbox();
  const httpServer = createServer(
    express().use(
      cors(),
      express.json(),
      mailbox.router,
      createOpenFoodFactsRouter(options.fixtureDirectory),
      createIdentityRouter(appleKeys.publicKey),
      createStoreAccountRouter(),
    ),
  );
  const url = `http://${host}:${await listenOnPort(httpServer, options.httpPort, host)}`;
  const smtpPort = await listenOnPort(mailbox.smtpServer.server, options.smtpPort);

  return {
    url,
    serverEnvironment: {
      MAIL_SERVER: LOOPBACK_HOST,
      MAIL_PORT: String(smtpPort),
      MAIL_USE_TLS: 'false',
      GOOGLE_CLIENT_IDS: JSON.stringify([GOOGLE_CLIENT_ID]),
      GOOGLE_JWKS_URL: `${url}/oauth2/v3/certs`,
      APPLE_CLIENT_IDS: JSON.stringify([APPLE_CLIENT.id]),
      APPLE_BASE_URL: url,
      APPLE_TEAM_ID: APPLE_CLIENT.teamId,
      APPLE_KEY_ID: APPLE_CLIENT.keyId,
      APPLE_PRIVATE_KEY: appleKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
      OPEN_FOOD_FACTS_URL: url,
      OPEN_FOOD_FACTS_USER: OPEN_FOOD_FACTS_ACCOUNT.user,
      OPEN_FOOD_FACTS_PASSWORD: OPEN_FOOD_FACTS_ACCOUNT.password,
    },
    async stop() {
      await closeHttpServer(httpServer);
      await new Promise<void>((resolve) => mailbox.smtpServer.close(resolve));
    },
  };
}
