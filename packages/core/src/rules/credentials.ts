import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

export const PASSWORD_LENGTH = { min: 8, max: 128 } as const;
export const MAILED_CODE = { digits: 6, minutes: 15, tries: 5 } as const;

const MAX_EMAIL_LENGTH = 254;
/** Room for any address with a name beside it. */
const MAX_TYPED_LENGTH = 1000;
const WORD = "[\\p{L}\\p{M}\\p{N}!#$%&'*+/=?^_`{|}~-]+";
const LABEL = '(?!-)[\\p{L}\\p{M}\\p{N}-]+';
const ADDRESS = new RegExp(`^${WORD}(\\.${WORD})*@(${LABEL}\\.)+${LABEL}$`, 'u');
const CODE = new RegExp(`^\\d{${MAILED_CODE.digits}}$`);

/** Undoes what keyboards and clipboards add: full-width letters and invisible marks. */
function plain(text: string): string {
  // Normalising can take quadratic time, so what is too long to be right counts as nothing.
  if (text.length > MAX_TYPED_LENGTH) return '';
  return text.normalize('NFKC').replace(/\p{Default_Ignorable_Code_Point}/gu, '');
}

/** Finds the address in "Sam <Sam@Example.com>" or a mailto: link, too. */
function tidyEmail(typed: string): string {
  const text = plain(typed).trim();
  const address = /^[^<>]*<([^<>]*)>$/.exec(text)?.[1] ?? text;
  return address
    .trim()
    .toLowerCase()
    .normalize('NFC')
    .replace(/^mailto:/, '')
    .replace(/’/g, "'");
}

export const email = z
  .string()
  .overwrite(tidyEmail)
  .refine(
    (address) => address.length <= MAX_EMAIL_LENGTH && ADDRESS.test(address),
    'Enter an email address, like name@example.com.',
  );

/** Taken as typed: spaces at either end count. */
export const newPassword = z
  .string()
  .superRefine((password, context) => {
    const { min, max } = PASSWORD_LENGTH;
    const count = countGraphemes(password);
    if (count < min) context.addIssue(`Use at least ${min} characters.`);
    if (count > max) context.addIssue(`Use at most ${max} characters.`);
  })
  .describe(`${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters, counted as graphemes`);

export const mailedCode = z
  .string()
  .overwrite((code) => plain(code).replace(/[\s-]/g, ''))
  .regex(CODE, `Enter the ${MAILED_CODE.digits} digits from the email.`);
