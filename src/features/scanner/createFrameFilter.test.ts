import { buildScannedCode } from '../../../dev/fakes/fakeControls';
import { createFrameFilter, MAX_MISSED_FRAME_COUNT } from './createFrameFilter';

const CODE = '4311501358405';
const MISREAD_CODE = '9314507358405';
const OTHER_CODE = '5901234123457';

function listAcceptedCodes(frames) {
  const filterFrame = createFrameFilter();
  return frames.flatMap(
    (texts) => filterFrame(texts.map((text) => buildScannedCode(text)))?.lookupCode ?? [],
  );
}

function repeatFrame(texts, count) {
  return Array(count).fill(texts);
}

it('ignores a misread with a valid check digit that appears in one frame', () => {
  expect(listAcceptedCodes([[MISREAD_CODE], [CODE], [CODE]])).toEqual([CODE]);
});

it('ignores a code whose two frames are not consecutive', () => {
  expect(listAcceptedCodes([[CODE], [], [CODE], [MISREAD_CODE], [CODE]])).toEqual([]);
});

it('ignores a repeated code with an invalid check digit', () => {
  expect(listAcceptedCodes(repeatFrame(['4311501358400'], 3))).toEqual([]);
});

it('accepts a code that stays in view once', () => {
  expect(listAcceptedCodes(repeatFrame([CODE], 100))).toEqual([CODE]);
});

it('does not accept a code again after a short run of missed frames', () => {
  const missedFrames = repeatFrame([], MAX_MISSED_FRAME_COUNT);

  expect(listAcceptedCodes([[CODE], [CODE], ...missedFrames, [CODE], [CODE]])).toEqual([CODE]);
});

it('accepts a code again after it has left the view', () => {
  const missedFrames = repeatFrame([], MAX_MISSED_FRAME_COUNT + 1);

  expect(listAcceptedCodes([[CODE], [CODE], ...missedFrames, [CODE], [CODE]])).toEqual([
    CODE,
    CODE,
  ]);
});

it('accepts a code again directly after another code', () => {
  const frames = [[CODE], [CODE], [OTHER_CODE], [OTHER_CODE], [CODE], [CODE]];

  expect(listAcceptedCodes(frames)).toEqual([CODE, OTHER_CODE, CODE]);
});

it('ignores other codes while the accepted one is in the frame', () => {
  expect(listAcceptedCodes([[CODE], [CODE], ...repeatFrame([OTHER_CODE, CODE], 5)])).toEqual([
    CODE,
  ]);
});

it('ignores a neighbouring code when one frame misses the accepted one', () => {
  const frames = [[CODE], [CODE], [CODE, OTHER_CODE], [OTHER_CODE], [CODE, OTHER_CODE]];

  expect(listAcceptedCodes(frames)).toEqual([CODE]);
});
