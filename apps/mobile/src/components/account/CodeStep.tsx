import { accountsApi } from '@td/core/api/accounts';
import { MAILED_CODE } from '@td/core/rules/credentials';
import type { ReactNode } from 'react';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { call } from '../../services/api/client';
import { startSession } from '../../store/session';
import { showFailure, showToast } from '../../store/toast';
import { FormField } from '../common/FormField';
import { AccountForm } from './AccountForm';
import { codeField, newPasswordField } from './fields';

interface Props {
  email: string;
  /** The password of a sign-up. Without one this is a reset, which asks for it here. */
  password?: string;
  resend: () => Promise<unknown>;
  onBack: () => void;
}

export function CodeStep({ email, password, resend, onBack }: Props): ReactNode {
  const isReset = password === undefined;
  const route = isReset ? accountsApi.confirmReset : accountsApi.confirm;
  const state = useServerForm(
    route.body,
    { email, password: password ?? '', code: '' },
    async (body) => startSession(await call(route, { body })),
  );
  const bound = { control: state.form.control, onSubmitEditing: state.submit };
  const sendAgain = (): void =>
    void resend().then(() => showToast({ message: t('account.code.resent') }), showFailure);

  return (
    <AccountForm
      title={t('account.code.title')}
      body={t('account.code.body', { email, minutes: MAILED_CODE.minutes })}
      action={t(isReset ? 'account.reset.finish' : 'account.code.confirm')}
      state={state}
      link={{ label: t('account.code.resend'), onPress: sendAgain }}
      onBack={onBack}
    >
      <FormField {...codeField()} {...bound} name="code" autoFocus />
      {isReset && (
        <FormField
          {...newPasswordField()}
          {...bound}
          name="password"
          label={t('account.newPassword')}
        />
      )}
    </AccountForm>
  );
}
