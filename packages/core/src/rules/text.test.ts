import fc from 'fast-check';
import { expect, it } from 'vitest';
import { characterCount, memberText, TEXT_LIMITS } from './text';

const TRANS_FLAG = '🏳️‍⚧️';
const message = memberText(TEXT_LIMITS.message);
const name = memberText(TEXT_LIMITS.displayName);

it('takes 1,000 trans flags and refuses 1,001', () => {
  expect(message.safeParse(TRANS_FLAG.repeat(1000)).success).toBe(true);
  expect(message.safeParse(TRANS_FLAG.repeat(1001)).success).toBe(false);
});

it('counts what a person sees, and accepts exactly what the counter allows', () => {
  const character = fc.constantFrom('a', 'e\u0301', '한', '👩🏽‍🚀', '🇧🇷', TRANS_FLAG);
  fc.assert(
    fc.property(fc.array(character, { maxLength: 40, size: 'max' }), (characters) => {
      const typed = ` ${characters.join('')}\n`;
      expect(characterCount(typed)).toBe(characters.length);
      expect(name.safeParse(typed).success).toBe(characters.length >= 2 && characters.length <= 30);
    }),
  );
});

it('trims and composes, keeps markup as typed, and keeps line breaks only where they belong', () => {
  expect(name.parse('  Zoe\u0308\n<b>hi</b> ')).toBe('Zoë <b>hi</b>');
  expect(message.parse('one\r\ntwo')).toBe('one\ntwo');
});

it.each([
  ['a null', 'a\0b'],
  ['half of a surrogate pair', 'a\ud83c'],
  ['only invisible characters', '\u200b\u200b'],
  ['a character over 64 bytes', `x${'\u0301'.repeat(40)}`],
])('refuses %s', (_, text) => {
  expect(message.safeParse(text).success).toBe(false);
});
