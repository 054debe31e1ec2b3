import { useEffect, useState } from 'react';

/** Counts down from `durationSeconds`, starting on mount. */
export function useCountdown(durationSeconds: number): [seconds: number, restart: () => void] {
  const [startTime, setStartTime] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  // Each tick reads the clock, because timers pause while the user is in their mail app.
  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startTime) / 1000);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
    }, 1000);
    return () => clearInterval(timer);
  }, [durationSeconds, isRunning, startTime]);

  function restartCountdown(): void {
    setStartTime(Date.now());
    setRemainingSeconds(durationSeconds);
  }

  return [remainingSeconds, restartCountdown];
}
