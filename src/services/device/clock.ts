import type { Clock } from '../types';
import { toLocalIsoDate } from './local-dates';

/** Polling follows clock and time zone changes, which one timer set for midnight would miss. */
const POLL_INTERVAL_MS = 30_000;

const getToday = (): string => toLocalIsoDate(new Date());

export const clock: Clock = {
  getToday,
  getTimestamp: () => new Date().toISOString(),
  subscribeToMidnight(onMidnight) {
    let lastDate = getToday();
    const timer = setInterval(() => {
      if (getToday() === lastDate) return;
      lastDate = getToday();
      onMidnight();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
