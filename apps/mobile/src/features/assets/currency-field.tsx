import { currencyNames, findCurrencies, readTypedCurrency } from '@organizer/core/money/currency-search';
import { type FieldValues, useController } from 'react-hook-form';
import { Rows } from '../../ui/card';
import { FormField, type FormFieldProps } from '../../ui/form-field';
import { Row } from '../../ui/row';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';

const SUGGESTIONS = 5;

/** Takes a code or a name, and offers matches until what is typed is one currency. */
export function CurrencyField<Values extends FieldValues>(props: FormFieldProps<Values>) {
  const { field } = useController({ control: props.control, name: props.name });
  const name = currencyNames[readTypedCurrency(field.value)];
  const suggestions = name ? [] : findCurrencies(field.value).slice(0, SUGGESTIONS);
  return (
    <Column gap="xs">
      <FormField
        placeholder="Name or code"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        trailing={
          <Text variant="secondary" style={{ maxWidth: '60%', textAlign: 'right' }}>
            {name}
          </Text>
        }
        {...props}
      />
      <Rows>
        {suggestions.map((code) => (
          <Row
            key={code}
            title={currencyNames[code] ?? code}
            trailing={<Text variant="secondary">{code}</Text>}
            onPress={() => field.onChange(code)}
          />
        ))}
      </Rows>
    </Column>
  );
}
