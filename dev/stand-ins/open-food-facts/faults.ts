import { STATUS_CODES } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Response } from 'express';

import type { Fault } from './database';

export function sendErrorPage(response: Response, status: number): void {
  response.status(status).send(`<html><body><h1>${STATUS_CODES[status]}</h1></body></html>`);
}

/** Resolves to true when `fault` has answered the request. */
export async function applyFault(fault: Fault, response: Response): Promise<boolean> {
  if (fault.delayMs) await sleep(fault.delayMs, undefined, { ref: false });
  if (fault.status) sendErrorPage(response, fault.status);
  return response.headersSent;
}
