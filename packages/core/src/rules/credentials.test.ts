import fc from 'fast-check';
import { expect, it } from 'vitest';
import { email, mailedCode, newPassword } from './credentials';

it.each([
  'Sam@Example.com ',
  '\u00a0sam@example.com\n',
  '\u200esam@exam\u200bple.com',
  'ｓａｍ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  'Sam Lee <Sam@Example.com>',
  'MAILTO:sam@example.com',
])('reads %j as the same address', (typed) => {
  expect(email.parse(typed)).toBe('sam@example.com');
});

it.each([
  ['sam.lee+td@mail.example.co.uk', 'sam.lee+td@mail.example.co.uk'],
  ['O’Neil@example.com', "o'neil@example.com"],
  ['JOSE\u0301@exämple.com', 'jos\u00e9@exämple.com'],
])('keeps what tells %j from another address', (typed, address) => {
  expect(email.parse(typed)).toBe(address);
});

it.each([
  '',
  'sam',
  'sam@example',
  'sam@example,com',
  'sam..lee@example.com',
  'sam lee@example.com',
  'sam@example.com, bo@example.com',
  'sam@example.com\r\nBcc: bo@example.com',
  `${'s'.repeat(243)}@example.com`,
])('refuses the address %j', (typed) => {
  expect(email.safeParse(typed).success).toBe(false);
});

it('leaves an address that the app has tidied as it is on the server', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-zA-Z\u00c0-\u024f\u0300-\u03ff]{1,8}$/), (name) => {
      const tidied = email.safeParse(`${name}@example.com`).data;
      fc.pre(tidied !== undefined);
      expect(email.parse(tidied)).toBe(tidied);
    }),
    { numRuns: 1000 },
  );
});

it('takes a password of 8 to 128 visible characters, unchanged', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('a', ' ', 'e\u0301', '🏳️‍⚧️'),
      fc.constantFrom(0, 7, 8, 128, 129),
      (character, count) => {
        const typed = character.repeat(count);
        expect(newPassword.safeParse(typed).data).toBe(
          count >= 8 && count <= 128 ? typed : undefined,
        );
      },
    ),
  );
});

it('reads a code as it is pasted', () => {
  for (const typed of ['012345', ' 012 345\n', '012-345', '０１２３４５']) {
    expect(mailedCode.parse(typed)).toBe('012345');
  }
  expect(mailedCode.safeParse('12345').success).toBe(false);
});
