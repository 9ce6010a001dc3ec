import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { messageOf, Refused } from '../../data/http';

/** A form's submit action. A failure is shown at the field that it names, or else under the form. */
export function submitting<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  save: (values: Parsed) => Promise<unknown>,
  describe = messageOf,
): () => Promise<unknown> {
  return form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const fields = Object.entries((error instanceof Refused && error.problem.fields) || {}).filter(
        ([name]) => name in form.getValues(),
      );
      for (const [name, message] of fields)
        form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
      if (fields.length === 0) form.setError('root', { message: describe(error) });
    }
  });
}

export const changedFields = <T extends object>(before: T, after: Partial<T>): Partial<T> =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof T]),
    ),
  ) as Partial<T>;
