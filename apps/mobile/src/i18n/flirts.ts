import { minutesInHour, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { t } from '.';

function secondsUntil(instant: string, now: Date): number {
  return Math.max(0, differenceInSeconds(instant, now, { roundingMethod: 'ceil' }));
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "6:42:10". It reads zero only once the moment has come. */
export function countdownText(instant: string, now: Date): string {
  const seconds = secondsUntil(instant, now);
  const minutes = Math.floor(seconds / secondsInMinute) % minutesInHour;
  const hours = Math.floor(seconds / secondsInHour);
  return `${hours}:${twoDigits(minutes)}:${twoDigits(seconds % secondsInMinute)}`;
}

/** "23 h", or "12 min" in the last hour. */
export function waitText(instant: string, now: Date): string {
  const minutes = Math.max(1, Math.ceil(secondsUntil(instant, now) / secondsInMinute));
  return minutes < minutesInHour
    ? t('flirts.wait.minutes', { count: minutes })
    : t('flirts.wait.hours', { count: Math.round(minutes / minutesInHour) });
}
