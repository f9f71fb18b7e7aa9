import { useEffect, useReducer } from 'react';
import { serverNow } from '../services/api/clock';

/** The server's time, read again every `stepMs`. Without a step, only when rendered anyway. */
export function useServerNow(stepMs?: number): Date {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    if (stepMs === undefined) return;
    const timer = setInterval(tick, stepMs);
    return () => clearInterval(timer);
  }, [stepMs]);
  return serverNow();
}
