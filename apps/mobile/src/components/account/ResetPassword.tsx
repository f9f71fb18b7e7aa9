import { accountsApi } from '@td/core/api/accounts';
import { useState, type ReactNode } from 'react';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { call } from '../../services/api/client';
import { FormField } from '../common/FormField';
import { AccountForm } from './AccountForm';
import { CodeStep } from './CodeStep';
import { emailField } from './fields';

export function ResetPassword({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const [mailed, setMailed] = useState<{ email: string }>();

  async function sendCode(body: { email: string }): Promise<void> {
    await call(accountsApi.reset, { body });
    setMailed(body);
  }
  const state = useServerForm(accountsApi.reset.body, { email }, sendCode);

  if (mailed) {
    return (
      <CodeStep {...mailed} resend={() => sendCode(mailed)} onBack={() => setMailed(undefined)} />
    );
  }
  return (
    <AccountForm
      title={t('account.reset.title')}
      body={t('account.reset.body')}
      action={t('account.reset.action')}
      state={state}
      onBack={onBack}
    >
      <FormField
        {...emailField()}
        control={state.form.control}
        name="email"
        onSubmitEditing={state.submit}
      />
    </AccountForm>
  );
}
