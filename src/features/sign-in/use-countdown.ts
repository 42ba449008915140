import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Returns the seconds that remain, and the function that starts the countdown. */
export function useCountdown(): [remainingSeconds: number, start: (seconds: number) => void] {
  const [{ endTime, now }, setTimes] = useState({ endTime: 0, now: 0 });
  const isRunning = endTime > now;
  useEffect(() => {
    if (!isRunning) return;
    // Reads the clock, because timers stop while the app is in the background.
    const interval = setInterval(() => setTimes({ endTime, now: Date.now() }), SECOND_MS);
    return () => clearInterval(interval);
  }, [endTime, isRunning]);

  function startCountdown(seconds: number): void {
    const startTime = Date.now();
    setTimes({ endTime: startTime + seconds * SECOND_MS, now: startTime });
  }
  return [Math.max(0, Math.ceil((endTime - now) / SECOND_MS)), startCountdown];
}

/** "4:05". */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
