export const MINIMUM_AGE = 18;

/** A day written YYYY-MM-DD. It is never turned into a moment, so no time zone can move it. */
export type CalendarDate = string;

export function utcDate(now: Date): CalendarDate {
  return now.toISOString().slice(0, 10);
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
  const sameDay = new Date(`${yearOf(today) - age}-${monthAndDayOf(today)}T00:00:00Z`);
  // A 29 February that the year lacks rolls into March; step back to the 28th.
  if (monthAndDayOf(utcDate(sameDay)) !== monthAndDayOf(today)) sameDay.setUTCDate(0);
  return utcDate(sameDay);
}

const OLDEST_AGE = 120;

/** A date in the future or too far back is a slip of the finger, and says nothing about age. */
export function isPossibleBirthdate(birthdate: CalendarDate, today: CalendarDate): boolean {
  return birthdate <= today && ageOn(birthdate, today) <= OLDEST_AGE;
}
