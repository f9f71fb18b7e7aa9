import type { ReactNode } from 'react';
import { Controller, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues, Output> extends Omit<
  FieldProps,
  'value' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A `Field` bound to react-hook-form. `form.setFocus(name)` moves to it. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <Field
          {...props}
          ref={ref}
          value={typeof value === 'string' ? value : ''}
          error={fieldState.error?.message}
          onChangeText={onChange}
          onBlur={onBlur}
        />
      )}
    />
  );
}
