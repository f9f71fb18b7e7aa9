import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { failureText, toFailure } from '../services/api/failure';

/** Shows a failed submit beside the fields that the server named, or else as `errors.root`. */
export function showFormFailure<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const values = form.getValues();
  const problems = Object.entries(toFailure(error).fields).filter(([name]) => name in values);
  for (const [name, message] of problems) form.setError(name as Path<Values>, { message });
  if (problems.length === 0) form.setError('root', { message: failureText(error) });
}
