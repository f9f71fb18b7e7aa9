/** Others may see a member's inbox, so no mail says what kind of app this is. */
import { MAILED_CODE } from '@td/core/rules/credentials';
import type { Mail } from '../../platform/mail/mailer';

export type Letter = Omit<Mail, 'to'>;

const NOT_YOU = 'If you did not ask for this, you can ignore this email.';

function letter(...paragraphs: string[]): Letter {
  return { subject: 'Your TD request', text: `${[...paragraphs, NOT_YOU].join('\n\n')}\n` };
}

function codeLetter(code: string, use: string): Letter {
  return letter(
    `Your code is ${code}`,
    `Enter it to ${use}.\nIt works once, for ${MAILED_CODE.minutes} minutes. Never share it.`,
  );
}

export const signUpLetter = (code: string): Letter => codeLetter(code, 'confirm your address');

export const resetLetter = (code: string): Letter => codeLetter(code, 'choose a new password');

export const noPasswordLetter = (): Letter =>
  letter(
    'Someone asked to reset the password for this address, but it has none.',
    'If that was you, try another address, or sign in with Google or Apple.',
  );
