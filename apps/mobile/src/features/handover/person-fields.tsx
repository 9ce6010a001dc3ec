import { zodResolver } from '@hookform/resolvers/zod';
import { addContact } from '@organizer/core/api/contacts';
import { useForm } from 'react-hook-form';
import { emailInput, FormField } from '../../ui/form-field';

export const usePersonForm = ({ name = '', email = '', relationship = '' } = {}) =>
  useForm({ resolver: zodResolver(addContact.schema.body), defaultValues: { name, email, relationship } });

export const PersonFields = ({
  form: { control },
  addressHint,
}: {
  form: ReturnType<typeof usePersonForm>;
  addressHint?: string;
}) => (
  <>
    <FormField control={control} name="name" label="Name" autoComplete="off" />
    <FormField
      control={control}
      name="email"
      label="E-mail"
      hint={addressHint}
      autoComplete="off"
      {...emailInput}
    />
    <FormField control={control} name="relationship" label="Relationship (optional)" />
  </>
);
