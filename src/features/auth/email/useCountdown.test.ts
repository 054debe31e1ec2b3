import { act, renderHook } from '@testing-library/react-native';

import { useCountdown } from './useCountdown';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function advanceSeconds(seconds) {
  await act(() => jest.advanceTimersByTime(seconds * 1000));
}

it('counts down once a second', async () => {
  const { result } = await renderHook(() => useCountdown(30));

  await advanceSeconds(3);

  expect(result.current[0]).toBe(27);
});

it('counts the time during which timers were paused', async () => {
  const { result } = await renderHook(() => useCountdown(30));

  jest.setSystemTime(Date.now() + 60_000);
  await advanceSeconds(1);

  expect(result.current[0]).toBe(0);
});

it('runs again after a restart', async () => {
  const { result } = await renderHook(() => useCountdown(30));
  await advanceSeconds(30);
  const [, restartCountdown] = result.current;

  await act(restartCountdown);
  await advanceSeconds(1);

  expect(result.current[0]).toBe(29);
});
