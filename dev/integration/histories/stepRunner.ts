import type { SyncOp } from '../../../src/api/wireTypes';
import type { Purchase } from '../../../src/db/records';
import { CollectionError } from '../../../src/store/CollectionError';
import type { ConnectedDevice } from '../../testing/connectDevice';
import type { Interceptor } from '../../testing/faultProxy';
import {
  parsePushedOps,
  PULL_ROUTE,
  PUSH_ROUTE,
  replyWithProblem,
} from '../../testing/interceptors';
import { failWrite, InjectedStorageError } from '../../testing/memoryDisk';
import type { EditCommand, Step } from './arbitraries';
import type { LoggedEdit } from './editLog';
import { performEdit } from './performEdit';

/** Returns the function that runs a step on the device and appends its saved edits to `log`. */
export function createStepRunner(
  { device, network }: ConnectedDevice,
  deviceIndex: number,
  log: LoggedEdit[],
): (step: Step) => Promise<void> {
  const undoStack: Purchase[] = [];
  const deliveredOpIds = new Set<string>();
  let syncPlan: Step['sync'] = null;

  async function runEdit(command: EditCommand): Promise<void> {
    try {
      const edit = await performEdit(device, command, undoStack);
      if (edit) log.push({ ...edit, deviceIndex, time: null });
    } catch (error) {
      // The user sees these two failures, so the edit does not count as saved.
      const isShown = error instanceof CollectionError || error instanceof InjectedStorageError;
      if (!isShown) device.reportedErrors.push(error);
    }
  }

  async function runPlannedEdit(name: 'editDuringPush' | 'editDuringPull'): Promise<void> {
    if (!syncPlan?.[name]) return;
    const command = syncPlan[name];
    syncPlan = { ...syncPlan, [name]: null };
    await runEdit(command);
  }

  /** Pairs each new op with the oldest undelivered edit of its record on this device. */
  function logDelivery(ops: SyncOp[], startTime: number, endTime: number): void {
    for (const op of ops.filter(({ id }) => !deliveredOpIds.has(id))) {
      deliveredOpIds.add(op.id);
      const edit = log.find(
        (edit) => edit.deviceIndex === deviceIndex && edit.id === op.entityId && !edit.time,
      );
      const time = Date.parse(op.updatedAt);
      if (edit) {
        edit.time = { earliest: Math.min(time, startTime), latest: Math.min(time, endTime) };
      } else device.reportedErrors.push(new Error(`Op ${op.id} belongs to no saved edit.`));
    }
  }

  const interceptPush: Interceptor = async (forward, request) => {
    if (syncPlan?.fault === 'lostPush') return null;
    if (syncPlan?.fault === 'refusedPush') {
      return replyWithProblem(503, 'service_unavailable')(forward, request);
    }
    const startTime = Date.now();
    const reply = await forward();
    logDelivery(parsePushedOps(request), startTime, Date.now());
    await runPlannedEdit('editDuringPush');
    return syncPlan?.fault === 'lostPushReply' ? null : reply;
  };

  const interceptPull: Interceptor = async (forward) => {
    const reply = await forward();
    await runPlannedEdit('editDuringPull');
    return syncPlan?.fault === 'lostPullReply' ? null : reply;
  };

  network.interceptRoute(PUSH_ROUTE, interceptPush);
  network.interceptRoute(PULL_ROUTE, interceptPull);
  device.setOnline(false);

  return async ({ clockShiftMs, edits, sync, writesBeforeCrash }) => {
    let remainingWrites = writesBeforeCrash ?? Infinity;
    device.disk.beforeWrite = () => {
      if (remainingWrites-- <= 0) failWrite();
    };
    device.clock.advanceTime(clockShiftMs);

    for (const command of edits) await runEdit(command);
    syncPlan = sync;
    if (sync) await device.reconnect();

    syncPlan = null;
    device.setOnline(false);
    device.disk.beforeWrite = null;
    if (writesBeforeCrash !== null) await device.restart();
  };
}
