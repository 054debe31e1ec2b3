import { keyBy, range } from 'es-toolkit';
import * as fc from 'fast-check';

import { connectDevice } from '../testing/connectDevice';
import { createFlaskUser } from '../testing/flaskUser';
import { InjectedStorageError } from '../testing/memoryDisk';
import { getFlaskEndpoints } from './flaskEndpoints';
import { DEVICE_COUNT, historyArbitrary, SETUP_STEPS } from './histories/arbitraries';
import { findViolations } from './histories/oracle';
import { createStepRunner } from './histories/stepRunner';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 30);
const SEED = Number(process.env.SYNC_HISTORY_SEED ?? 1);
// Leaves time to shrink a failing history.
const TIMEOUT_MS = 600_000 + HISTORY_COUNT * 10_000;

function indexById(records) {
  return keyBy(records, (record) => record.id);
}

function listDeviceRecords({ products, tags, purchasesByProductId, profile }) {
  return [...products.values(), ...tags.values(), ...purchasesByProductId.values(), profile].flat();
}

async function checkHistory(steps, connections) {
  const log = [];
  const stepRunners = connections.map((connection, index) =>
    createStepRunner(connection, index, log),
  );
  const devices = connections.map(({ device }) => device);

  for (const step of [...SETUP_STEPS, ...steps]) await stepRunners[step.deviceIndex](step);
  // The first round drains every outbox, and the second delivers the result.
  for (const device of [...devices, ...devices]) await device.reconnect();

  const finalState = await devices[0].account.api.pullPage(0);
  const { products, tags, purchases, profile } = finalState;
  const expectedRecords = indexById([...products, ...tags, ...purchases, profile]);
  for (const { reportedErrors, syncStatus, collection } of devices) {
    expect(reportedErrors.filter((error) => !(error instanceof InjectedStorageError))).toEqual([]);
    expect(syncStatus.unsentCount).toBe(0);
    expect(indexById(listDeviceRecords(collection))).toEqual(expectedRecords);
  }
  expect(findViolations(log, finalState)).toEqual([]);
}

async function checkHistoryOnNewAccount(steps) {
  const endpoints = getFlaskEndpoints();
  const user = await createFlaskUser(endpoints);
  const connections = await Promise.all(
    range(DEVICE_COUNT).map(async () =>
      connectDevice(endpoints.apiUrl, await user.createSession()),
    ),
  );
  try {
    await checkHistory(steps, connections);
  } finally {
    await Promise.all(connections.map((connection) => connection.stop()));
  }
}

it(
  `converges and loses no edit in ${HISTORY_COUNT} random histories of three devices`,
  () =>
    fc.assert(fc.asyncProperty(historyArbitrary, checkHistoryOnNewAccount), {
      numRuns: HISTORY_COUNT,
      seed: SEED,
    }),
  TIMEOUT_MS,
);
