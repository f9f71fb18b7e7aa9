import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { showFormFailure } from './formFailure';

export interface ServerForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submit: () => void;
  busy: boolean;
  sent: boolean;
  /** A failure that belongs to no one field. */
  error: string | undefined;
}

/** A form that is checked by a route's schema, sent once at a time, and kept if sending fails. */
export function useServerForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
  send: (values: Values) => Promise<unknown>,
): ServerForm<Values> {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting: busy, isSubmitSuccessful: sent, errors } = form.formState;
  const submit = form.handleSubmit((values) =>
    send(values).catch((error: unknown) => showFormFailure(form, error)),
  );
  return { form, busy, sent, error: errors.root?.message, submit: () => void (busy || submit()) };
}
