import appManifest from '../app.json';
import type { AppConfig } from '../src/services/config';

export const DEV_PORTS = { api: 4000, standIns: 4001, smtp: 4025, metro: 8081 };

/** Base URLs without a trailing slash. */
export interface Endpoints {
  apiUrl: string;
  standInsUrl: string;
}

/** The endpoints of `npm run dev`, for a client that reaches the machine as `hostname`. */
export function getDevEndpoints(hostname: string): Endpoints {
  return {
    apiUrl: `http://${hostname}:${DEV_PORTS.api}`,
    standInsUrl: `http://${hostname}:${DEV_PORTS.standIns}`,
  };
}

export function buildAppConfig({ apiUrl, standInsUrl }: Endpoints): AppConfig {
  return {
    apiUrl,
    openFoodFactsUrl: standInsUrl,
    contactEmail: 'operator@example.com',
    appVersion: appManifest.expo.version,
  };
}
