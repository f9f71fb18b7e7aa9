export const MINIMUM_AGE = 18;

/** A day written YYYY-MM-DD. It is never turned into a moment, so no time zone can move it. */
export type CalendarDate = string;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** Every card asks for this, and `toISOString` takes several times as long. */
export function utcDate(now: Date): CalendarDate {
  return `${now.getUTCFullYear()}-${twoDigits(now.getUTCMonth() + 1)}-${twoDigits(now.getUTCDate())}`;
}

const yearOf = (date: CalendarDate): number => Number(date.slice(0, 4));
const monthAndDayOf = (date: CalendarDate): string => date.slice(5);

/** Someone born on 29 February turns a year older on 1 March in other years. */
export function ageOn(birthdate: CalendarDate, today: CalendarDate): number {
  const birthdayIsAhead = monthAndDayOf(today) < monthAndDayOf(birthdate);
  return yearOf(today) - yearOf(birthdate) - (birthdayIsAhead ? 1 : 0);
}

/** The last birthdate on which someone is at least `age` years old today. */
export function latestBirthdateFor(age: number, today: CalendarDate): CalendarDate {
  const year = yearOf(today) - age;
  const lacksTheDay =
    today.endsWith('02-29') && new Date(Date.UTC(year, 1, 29)).getUTCDate() !== 29;
  return `${year}-${lacksTheDay ? '02-28' : monthAndDayOf(today)}`;
}

const OLDEST_AGE = 120;

/** A date in the future or too far back is a slip of the finger, and says nothing about age. */
export function isPossibleBirthdate(birthdate: CalendarDate, today: CalendarDate): boolean {
  return birthdate <= today && ageOn(birthdate, today) <= OLDEST_AGE;
}
