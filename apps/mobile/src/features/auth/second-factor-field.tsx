import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { FormField } from '../../ui/form-field';

/** Appears once the server has asked for it, which it does only after the first factor was right. */
export function SecondFactorField<Values extends FieldValues>({
  control,
  onSubmit,
}: {
  control: Control<Values, unknown, unknown>;
  onSubmit(): void;
}) {
  const name = 'secondFactor' as FieldPath<Values>;
  const { field, fieldState } = useController({ control, name });
  if (!fieldState.error && !fieldState.isTouched && !field.value) return null;
  return (
    <FormField
      control={control}
      name={name}
      label="Authenticator or recovery code"
      autoComplete="one-time-code"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus
      onSubmitEditing={onSubmit}
    />
  );
}
