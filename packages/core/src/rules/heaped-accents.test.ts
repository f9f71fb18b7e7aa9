import { afterEach, expect, test, vi } from 'vitest';
import { email, mailedCode } from './credentials';
import { memberText, TEXT_LIMITS } from './text';

/** 128 KB of accents in the worst order. Normalising it stops the server for three seconds. */
const HEAP = `a${'\u0301'.repeat(32_000)}${'\u0316'.repeat(32_000)}`;

afterEach(() => vi.restoreAllMocks());

test.each([
  ['an email address', email, 'Enter an email address'],
  ['a mailed code', mailedCode, 'Enter the 6 digits'],
  ["a member's text", memberText(TEXT_LIMITS.about), 'One character is over 64 bytes'],
])('a heap of accents is refused as %s without being normalised', (_name, schema, message) => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  expect(schema.safeParse(HEAP).error?.message).toContain(message);
  expect(normalize.mock.contexts.map(String).join('')).toBe('');
});
