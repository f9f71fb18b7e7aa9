import { StackActions, useNavigation } from '@react-navigation/native';
import { accountsApi, type Credentials } from '@td/core/api/accounts';
import { useState, type ReactNode } from 'react';
import { AccountForm } from '../../components/account/AccountForm';
import { CodeStep } from '../../components/account/CodeStep';
import { CredentialFields } from '../../components/account/CredentialFields';
import { newPasswordField } from '../../components/account/fields';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { call } from '../../services/api/client';
import { startSession } from '../../store/session';

export function SignUpScreen(): ReactNode {
  const navigation = useNavigation();
  const [awaitingCode, setAwaitingCode] = useState<Credentials>();

  async function signUp(body: Credentials): Promise<void> {
    const session = await call(accountsApi.signUp, { body });
    if (session) await startSession(session);
    else setAwaitingCode(body);
  }
  const state = useServerForm(accountsApi.signUp.body, { email: '', password: '' }, signUp);

  if (awaitingCode) {
    return (
      <CodeStep
        {...awaitingCode}
        resend={() => signUp(awaitingCode)}
        onBack={() => setAwaitingCode(undefined)}
      />
    );
  }
  return (
    <AccountForm
      title={t('account.signUp.title')}
      body={t('account.signUp.body')}
      action={t('account.signUp.action')}
      state={state}
      link={{
        label: t('account.signUp.signIn'),
        onPress: () => navigation.dispatch(StackActions.replace('SignIn')),
      }}
    >
      <CredentialFields state={state} password={newPasswordField()} />
    </AccountForm>
  );
}
