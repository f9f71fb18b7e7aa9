import type { Town } from '@td/core/api/places';
import type { CalendarDate } from '@td/core/rules/age';
import { format } from 'date-fns/format';
import { t } from '.';

/** "Maine, United States". */
export function regionText({ name, region, country }: Town): string {
  return region === null || region === name ? country : `${region}, ${country}`;
}

/** "March 15, 2000". The day never becomes a moment, so no time zone can move or skip it. */
export function birthdateText(birthdate: CalendarDate): string {
  const [year = 0, month = 1, day = 1] = birthdate.split('-').map(Number);
  const monthName = format(new Date(2000, month - 1, 15), 'MMMM');
  return t('profile.fields.date', { year, month: monthName, day });
}
