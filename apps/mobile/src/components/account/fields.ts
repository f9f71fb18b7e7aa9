import { PASSWORD_LENGTH } from '@td/core/rules/credentials';
import { t } from '../../i18n';
import type { FieldProps } from '../common/Field';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export const emailField = (): FieldProps => ({
  ...AS_TYPED,
  label: t('account.email'),
  icon: 'mail-outline',
  inputMode: 'email',
  autoComplete: 'email',
});

export const passwordField = (): FieldProps => ({
  ...AS_TYPED,
  label: t('account.password'),
  icon: 'lock-closed-outline',
  secureTextEntry: true,
  autoComplete: 'current-password',
  returnKeyType: 'go',
});

export const newPasswordField = (): FieldProps => ({
  ...passwordField(),
  hint: t('account.passwordHint', PASSWORD_LENGTH),
  autoComplete: 'new-password',
});

export const codeField = (): FieldProps => ({
  label: t('account.code.label'),
  icon: 'keypad-outline',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
});
