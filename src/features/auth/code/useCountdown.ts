import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Starts on mount. It reads the wall clock, because timers stop in the background. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  // A negative value means that the clock was set backwards.
  const isRunning = elapsedSeconds >= 0 && elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(
        () => setElapsedSeconds(Math.floor((Date.now() - startedAtMs) / 1000)),
        TICK_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [isRunning, startedAtMs]);

  return {
    remainingSeconds: isRunning ? durationSeconds - elapsedSeconds : 0,
    restartCountdown() {
      setStartedAtMs(Date.now());
      setElapsedSeconds(0);
    },
  };
}
