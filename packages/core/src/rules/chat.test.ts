import { expect, it } from 'vitest';
import { chatRight } from './chat';

const STRANGERS = { matched: false, flirtedWith: false, flirtAnswered: false };

it.each(Object.keys(STRANGERS))('opens chat with VIP when %s holds', (tie) => {
  expect(chatRight({ ...STRANGERS, [tie]: true }, true)).toBe('open');
  expect(chatRight({ ...STRANGERS, [tie]: true }, false)).toBe('vip_required');
});

it.each([true, false])('never offers VIP as a way to write to a stranger (VIP: %s)', (vip) => {
  expect(chatRight(STRANGERS, vip)).toBe('closed');
});
