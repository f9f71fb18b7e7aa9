const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LEFT_TO_RIGHT_MARK = '\u200E';

/** Keeps words in Arabic or Hebrew script from turning the rest of a line around, as in "km 10". */
export function confineDirection(words: string): string {
  return RIGHT_TO_LEFT.test(words) ? `${LEFT_TO_RIGHT_MARK}${words}${LEFT_TO_RIGHT_MARK}` : words;
}
