import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { t } from '.';

/** "just now", "10 min ago", "3 h ago", "yesterday", "Monday", then the date. */
export function timeAgo(instant: string, now: Date): string {
  const minutes = differenceInMinutes(now, instant);
  if (minutes < 1) return t('common.time.now');
  if (minutes < 60) return t('common.time.minutesAgo', { count: minutes });

  const hours = differenceInHours(now, instant);
  const days = differenceInCalendarDays(now, instant);
  if (days === 0 || hours < 6) return t('common.time.hoursAgo', { count: hours });
  if (days === 1) return t('common.time.yesterday');
  return days < 7 ? format(instant, 'EEEE') : dateText(instant);
}

/** "Jan 6, 2027", in the phone's time zone. */
export function dateText(instant: string): string {
  return format(instant, 'PP');
}

/** "Jan 6, 2027, 9:41 AM", in the phone's time zone. */
export function dateAndTimeText(instant: string): string {
  return format(instant, 'PPp');
}
