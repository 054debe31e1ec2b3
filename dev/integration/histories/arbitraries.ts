import { range } from 'es-toolkit';
import * as fc from 'fast-check';

export const DEVICE_COUNT = 3;

const HOUR_MS = 3_600_000;

const EDIT_WEIGHTS = {
  createProduct: 3,
  renameProduct: 3,
  rateProduct: 3,
  writeNotes: 3,
  clearNotes: 1,
  changeBarcode: 1,
  toggleTag: 4,
  deleteProduct: 2,
  createTag: 3,
  renameTag: 1,
  deleteTag: 1,
  createPurchase: 4,
  changeStore: 2,
  changeQuantity: 2,
  deletePurchase: 2,
  restorePurchase: 2,
  changeLanguage: 1,
  changeCurrency: 1,
};

const FAULT_WEIGHTS = { none: 6, lostPush: 1, lostPushReply: 3, refusedPush: 3, lostPullReply: 1 };

export type EditKind = keyof typeof EDIT_WEIGHTS;
export type Fault = keyof typeof FAULT_WEIGHTS;

/** The indexes select among the device's records and the possible values, modulo their count. */
export interface EditCommand {
  kind: EditKind;
  recordIndex: number;
  valueIndex: number;
}

/** One device edits offline, and then may sync. */
export interface Step {
  deviceIndex: number;
  clockShiftMs: number;
  edits: EditCommand[];
  /** Null stays offline. */
  sync: {
    fault: Fault;
    editDuringPush: EditCommand | null;
    editDuringPull: EditCommand | null;
  } | null;
  /** The number of storage writes that succeed before the app is killed. Null keeps it running. */
  writesBeforeCrash: number | null;
}

function chooseWeighted<T extends string>(weights: Record<T, number>): fc.Arbitrary<T> {
  const names = Object.keys(weights) as T[];
  return fc.oneof(
    ...names.map((name) => ({ arbitrary: fc.constant(name), weight: weights[name] })),
  );
}

/** Generates a value in one case of five, and otherwise `usualValue`. */
function chooseRarely<T, U>(arbitrary: fc.Arbitrary<T>, usualValue: U): fc.Arbitrary<T | U> {
  return fc.oneof({ arbitrary: fc.constant(usualValue), weight: 4 }, { arbitrary, weight: 1 });
}

const editArbitrary: fc.Arbitrary<EditCommand> = fc.record({
  kind: chooseWeighted(EDIT_WEIGHTS),
  recordIndex: fc.oneof(fc.constant(0), fc.nat(5)),
  valueIndex: fc.nat(59),
});

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  clockShiftMs: chooseRarely(fc.constantFrom(-200, 200, -HOUR_MS, HOUR_MS), 0),
  edits: fc.array(editArbitrary, { maxLength: 4 }),
  sync: fc.option(
    fc.record({
      fault: chooseWeighted(FAULT_WEIGHTS),
      editDuringPush: chooseRarely(editArbitrary, null),
      editDuringPull: chooseRarely(editArbitrary, null),
    }),
    { freq: 3 },
  ),
  writesBeforeCrash: chooseRarely(fc.nat(5), null),
});

function buildSetupStep(deviceIndex: number, kinds: EditKind[] = []): Step {
  return {
    deviceIndex,
    clockShiftMs: 0,
    edits: kinds.map((kind, index) => ({ kind, recordIndex: index, valueIndex: index })),
    sync: { fault: 'none', editDuringPush: null, editDuringPull: null },
    writesBeforeCrash: null,
  };
}

/** Gives all devices the same few records, so that the random edits often conflict. */
export const SETUP_STEPS = [
  buildSetupStep(0, ['createTag', 'createProduct', 'createProduct', 'createPurchase']),
  ...range(1, DEVICE_COUNT).map((deviceIndex) => buildSetupStep(deviceIndex)),
];

export const historyArbitrary = fc.noBias(
  fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }),
);
