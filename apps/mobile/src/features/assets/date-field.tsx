import { formatDate } from '@organizer/core/dates/format';
import { asTypedDate, readTypedDate } from '@organizer/core/dates/typed-date';
import { type FieldValues, useController } from 'react-hook-form';
import { useToday } from '../../data/use-vault';
import { DatePicker } from '../../platform/date-picker';
import { locale } from '../../platform/locale';
import { FormField, type FormFieldProps } from '../../ui/form-field';
import { Icon } from '../../ui/icon';

/** A date can be typed or picked. Below the field it is spelled out, so that a swapped day and month shows. */
export function DateField<Values extends FieldValues>(props: FormFieldProps<Values>) {
  const today = useToday();
  const { field } = useController({ control: props.control, name: props.name });
  const day = readTypedDate(field.value, locale, today);
  const picker = (
    <DatePicker
      label={`Pick: ${props.label}`}
      value={day ?? today}
      onChange={(picked) => field.onChange(asTypedDate(picked, locale))}
    >
      <Icon name="calendar" color="accent" />
    </DatePicker>
  );
  return (
    <FormField
      {...props}
      autoCorrect={false}
      hint={day ? formatDate(day, locale, 'full') : undefined}
      trailing={picker}
    />
  );
}
