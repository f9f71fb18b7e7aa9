import type { Credentials } from '@td/core/api/accounts';
import type { ReactNode } from 'react';
import type { ServerForm } from '../../hooks/useServerForm';
import type { FieldProps } from '../common/Field';
import { FormField } from '../common/FormField';
import { emailField } from './fields';

interface Props {
  state: ServerForm<Credentials>;
  password: FieldProps;
}

export function CredentialFields({ state: { form, submit }, password }: Props): ReactNode {
  return (
    <>
      <FormField
        {...emailField()}
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField {...password} control={form.control} name="password" onSubmitEditing={submit} />
    </>
  );
}
