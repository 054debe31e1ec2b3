import type { Endpoints } from '../endpoints';

export function getFlaskEndpoints(): Endpoints {
  const json = process.env.INTEGRATION_ENDPOINTS;
  if (!json) throw new Error('INTEGRATION_ENDPOINTS is unset: run "npm run test:integration".');
  return JSON.parse(json);
}
