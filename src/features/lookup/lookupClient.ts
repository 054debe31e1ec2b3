import axios, { type AxiosResponse, isAxiosError } from 'axios';
import { compact } from 'es-toolkit';

import type { Language } from '../../i18n/resources';
import type { AppConfig } from '../../services/config';
import { type Clock, getTimestamp } from '../../store/clock';
import type { ParsedBarcode } from '../scanner/parseBarcode';
import { type LookupData, parseLookupResponse, REQUESTED_FIELDS } from './parseLookupResponse';

const LOOKUP_TIMEOUT_MS = 8000;
const RATE_WINDOW_MS = 60_000;
// Open Food Facts may ban an address at 15 reads a minute. Background work leaves room for scans.
const MAX_READS_PER_WINDOW = { interactive: 14, background: 8 };

export type LookupPriority = keyof typeof MAX_READS_PER_WINDOW;
export type LookupCodes = Pick<ParsedBarcode, 'lookupCode' | 'upcE'>;

/** Only "unknown" is an answer. After any other cause, a later lookup can succeed. */
export type NotFoundCause = 'unknown' | 'offline' | 'timeout' | 'busy';

export type LookupResult =
  | { status: 'found'; data: LookupData; fetchedAt: string }
  | { status: 'notFound'; cause: NotFoundCause };

export interface LookupClient {
  /** A failed request resolves to its cause. */
  lookUpBarcode(
    codes: LookupCodes,
    language: Language,
    priority: LookupPriority,
  ): Promise<LookupResult>;
}

export function createLookupClient(config: AppConfig, clock: Clock): LookupClient {
  const httpClient = axios.create({
    baseURL: `${config.openFoodFactsUrl}/api/v2/product`,
    headers: { 'User-Agent': `Cartlight/${config.appVersion} (${config.contactEmail})` },
    params: { product_type: 'all', fields: REQUESTED_FIELDS.join(',') },
    validateStatus: null,
  });
  let readTimes: number[] = [];

  function reserveRead(priority: LookupPriority): boolean {
    const now = clock.now();
    // The absolute value keeps a clock that was set back from blocking every lookup.
    readTimes = readTimes.filter((time) => Math.abs(now - time) < RATE_WINDOW_MS);
    if (readTimes.length >= MAX_READS_PER_WINDOW[priority]) return false;
    readTimes.push(now);
    return true;
  }

  return {
    async lookUpBarcode({ lookupCode, upcE }, language, priority) {
      const abortController = new AbortController();
      const { signal } = abortController;
      const cancelTimeout = clock.startTimer(() => abortController.abort(), LOOKUP_TIMEOUT_MS);
      try {
        for (const code of compact([lookupCode, upcE])) {
          if (!reserveRead(priority)) return { status: 'notFound', cause: 'busy' };
          const params = { lc: language };
          const response = await httpClient.get(`${code}.json`, { params, signal });
          if (!isAnswer(response)) return { status: 'notFound', cause: 'busy' };

          const data = parseLookupResponse(response.data, language);
          if (data && hasAnyValue(data)) {
            return { status: 'found', data, fetchedAt: getTimestamp(clock) };
          }
        }
        return { status: 'notFound', cause: 'unknown' };
      } catch (error) {
        if (!isAxiosError(error)) throw error;
        return { status: 'notFound', cause: signal.aborted ? 'timeout' : 'offline' };
      } finally {
        cancelTimeout();
      }
    },
  };
}

/** False for a rate limit, an outage and a captive portal's page. An unknown code is a 404. */
function isAnswer({ status, data }: AxiosResponse<{ status?: unknown } | null>): boolean {
  return (status === 200 || status === 404) && typeof data?.status === 'number';
}

/** A record can consist of nothing but its barcode. */
function hasAnyValue(data: LookupData): boolean {
  return Object.values(data).some((value) => value !== null);
}
