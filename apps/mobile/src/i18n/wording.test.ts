import { memberText } from '@td/core/rules/text';
import { z } from 'zod';
import { t } from '.';
import { common } from './en/common';
import { initialsOf, joinFacts } from './members';
import { problemText } from './problems';
import { timeAgo } from './time';

test.each([
  [new Date(2027, 0, 6, 12, 0, 20), 'just now'],
  [new Date(2027, 0, 6, 11, 50), '10 min ago'],
  [new Date(2027, 0, 6, 1, 0), '11 h ago'],
  [new Date(2027, 0, 5, 23, 0), 'yesterday'],
  [new Date(2027, 0, 4, 9, 0), 'Monday'],
  [new Date(2026, 11, 30, 9, 0), 'Dec 30, 2026'],
])('%s reads as "%s" at noon on 6 January', (instant, text) => {
  expect(timeAgo(instant.toISOString(), new Date(2027, 0, 6, 12))).toBe(text);
});

test.each(['', 'a', 'abcd', 'a\u0000', `ab${'\u0301'.repeat(40)}`])(
  "core's problem with %j is in the catalogue",
  (text) => {
    const [{ message }] = memberText({ min: 2, max: 3 }).safeParse(text).error.issues;
    expect(Object.values(common.problem)).toContain(message.replace(/\d+/, '{{limit}}'));
    expect(problemText(message)).toBe(message);
  },
);

test.each(['نور', 'נועה'])('%s does not turn the rest of its line around', (words) => {
  expect(joinFacts(words, null, '10 km')).toBe(`\u200E${words}\u200E · 10 km`);
  expect(t('flirts.named', { name: words, did: 'waved' })).toBe(`\u200E${words}\u200E waved`);
});

test('any other name is left as typed', () => {
  expect(t('flirts.named', { name: '<b>Zoë</b> 🏳️‍⚧️', did: 'waved' })).toBe('<b>Zoë</b> 🏳️‍⚧️ waved');
});

test.each([
  ['mary jane watson', 'MJ'],
  ['Wren 🏳️‍⚧️', 'W'],
  ['✨ (Jo) Élan', 'JÉ'],
  ['किरण', 'कि'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});

test("zod's own wording never reaches a member", () => {
  expect(z.string().min(1).safeParse('').error.issues[0].message).toBe('Fill this in.');
});
