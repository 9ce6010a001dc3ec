import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Field, type FieldProps } from './field';

export interface FormFieldProps<Values extends FieldValues> extends FieldProps {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
}

export function FormField<Values extends FieldValues>({ control, name, ...props }: FormFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

export const emailInput = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false } as const;
