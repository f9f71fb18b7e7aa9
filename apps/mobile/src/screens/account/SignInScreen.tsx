import { accountsApi, type Credentials } from '@td/core/api/accounts';
import { useState, type ReactNode } from 'react';
import { AccountForm } from '../../components/account/AccountForm';
import { CredentialFields } from '../../components/account/CredentialFields';
import { passwordField } from '../../components/account/fields';
import { ResetPassword } from '../../components/account/ResetPassword';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { call } from '../../services/api/client';
import { Failure, isFailure } from '../../services/api/failure';
import { startSession } from '../../store/session';

async function signIn(body: Credentials): Promise<void> {
  try {
    await startSession(await call(accountsApi.login, { body }));
  } catch (error) {
    if (!isFailure(error, 'unauthorized')) throw error;
    throw new Failure('invalid', { message: t('account.signIn.refused') });
  }
}

export function SignInScreen(): ReactNode {
  const state = useServerForm(accountsApi.login.body, { email: '', password: '' }, signIn);
  // A step and not a route, so that the typed address stays out of the browser's history.
  const [resetting, setResetting] = useState(false);

  if (resetting) {
    return (
      <ResetPassword email={state.form.getValues('email')} onBack={() => setResetting(false)} />
    );
  }
  return (
    <AccountForm
      title={t('account.signIn.title')}
      body={t('account.signIn.body')}
      action={t('account.signIn.action')}
      state={state}
      link={{ label: t('account.signIn.forgot'), onPress: () => setResetting(true) }}
    >
      <CredentialFields state={state} password={passwordField()} />
    </AccountForm>
  );
}
