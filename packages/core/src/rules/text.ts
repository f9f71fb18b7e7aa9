import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

export interface TextLimit {
  min: number;
  max: number;
  multiline?: boolean;
}

export const TEXT_LIMITS = {
  displayName: { min: 2, max: 30 },
  pronouns: { min: 0, max: 20 },
  identityLabel: { min: 0, max: 30 },
  about: { min: 0, max: 500, multiline: true },
  message: { min: 1, max: 1000, multiline: true },
  reportNote: { min: 0, max: 1000, multiline: true },
  feedback: { min: 10, max: 2000, multiline: true },
  moderatorReason: { min: 1, max: 500, multiline: true },
} as const satisfies Record<string, TextLimit>;

const MAX_CHARACTER_BYTES = 64;
const UNSTORABLE = /[\p{Cs}\p{Cc}]/u;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u;
const utf8 = new TextEncoder();

/** More accents than any character within the limit can have. */
const HEAP_OF_ACCENTS = new RegExp(`\\p{M}{${MAX_CHARACTER_BYTES}}`, 'u');

function tidy(text: string): string {
  const trimmed = text.replace(/\r\n?/g, '\n').trim();
  // Normalising sorts accents in quadratic time: one request's worth would take seconds.
  return HEAP_OF_ACCENTS.test(trimmed) ? trimmed : trimmed.normalize('NFC');
}

/** Counts what a person sees as characters, so a flag emoji is one. */
export function characterCount(text: string): number {
  return countGraphemes(tidy(text));
}

function problemWith(text: string, { min, max }: TextLimit): string | undefined {
  if (UNSTORABLE.test(text.replace(/[\n\t]/g, ''))) return 'Remove the control characters.';
  let count = 0;
  for (const character of splitGraphemes(text)) {
    if (++count > max) return `Use at most ${max} characters.`;
    if (character.length > 1 && utf8.encode(character).length > MAX_CHARACTER_BYTES) {
      return `One character is over ${MAX_CHARACTER_BYTES} bytes. Remove some of its accents.`;
    }
  }
  if (min > 0 && !VISIBLE.test(text)) return 'Enter some text.';
  return count < min ? `Use at least ${min} characters.` : undefined;
}

/** Text that a member typed: trimmed, in NFC and within its limit. */
export function memberText(limit: TextLimit): z.ZodString {
  return z
    .string()
    .overwrite((text) => tidy(limit.multiline ? text : text.replace(/\s+/g, ' ')))
    .superRefine((text, context) => {
      const message = problemWith(text, limit);
      if (message) context.addIssue({ code: 'custom', message });
    })
    .describe(`${limit.min} to ${limit.max} characters, counted as graphemes`);
}
