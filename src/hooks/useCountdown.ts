import { useEffect, useState } from "react";

/** Counts down from `durationSeconds` by the clock, so time in the background counts too. */
export function useCountdown(durationSeconds: number): {
  secondsLeft: number;
  restartCountdown(): void;
} {
  const [now, setNow] = useState(Date.now);
  const [startTime, setStartTime] = useState(now);
  const secondsLeft = Math.max(0, durationSeconds - Math.floor((now - startTime) / 1000));
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  function restartCountdown(): void {
    const time = Date.now();
    setNow(time);
    setStartTime(time);
  }

  return { secondsLeft, restartCountdown };
}
