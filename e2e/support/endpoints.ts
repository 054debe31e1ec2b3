import type { Endpoints } from '../../dev/endpoints';

export interface TestEndpoints extends Endpoints {
  previewUrl: string;
}

/** Playwright's workers inherit the environment of the global setup. */
export function publishEndpoints(endpoints: TestEndpoints): void {
  process.env.E2E_ENDPOINTS = JSON.stringify(endpoints);
}

export function getEndpoints(): TestEndpoints {
  const json = process.env.E2E_ENDPOINTS;
  if (!json) throw new Error('E2E_ENDPOINTS is unset: call getEndpoints inside a test.');
  return JSON.parse(json);
}
