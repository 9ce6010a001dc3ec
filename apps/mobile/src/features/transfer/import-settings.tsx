import { type Role, roleNames } from '@organizer/core/import/columns';
import type { Choices, Outcome } from '@organizer/core/import/outcome';
import { isCurrency } from '@organizer/core/money/currencies';
import { readTypedCurrency } from '@organizer/core/money/currency-search';
import { useState } from 'react';
import { Rows } from '../../ui/card';
import { ChoiceRow } from '../../ui/choice-row';
import { ChipField } from '../../ui/choices';
import { Field } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Column } from '../../ui/stack';

interface Props {
  outcome: Outcome;
  choices: Choices;
  choose(choice: Partial<Choices>): void;
}

/** How the file is read, for the owner to correct. */
export function ImportSettings({
  outcome: { sheets, sheet = '', columns, assets, question },
  choices,
  choose,
}: Props) {
  const [isOpen, setOpen] = useState(assets.length === 0 && !question);
  const [currency, setCurrency] = useState(choices.currency);
  const used = columns.filter(({ role }) => role !== 'ignored').length;

  function typeCurrency(text: string) {
    setCurrency(text);
    if (isCurrency(readTypedCurrency(text))) choose({ currency: readTypedCurrency(text) });
  }
  return (
    <Column>
      {sheets.length > 1 && (
        <ChipField
          label="Sheet"
          options={sheets}
          nameOf={String}
          value={sheet}
          onChange={(sheet) => choose({ sheet, roles: {}, groups: {}, firstYear: undefined })}
        />
      )}
      <Field
        label="Currency where the file names none"
        autoCorrect={false}
        autoCapitalize="none"
        value={currency}
        onChangeText={typeCurrency}
        hint={
          readTypedCurrency(currency) === choices.currency
            ? undefined
            : `Still ${choices.currency}. Type a code such as EUR.`
        }
      />
      <Rows>
        <Row
          title="Columns"
          detail={`${used} of ${columns.length} used`}
          trailing={<Icon name={isOpen ? 'down' : 'forward'} />}
          onPress={() => setOpen(!isOpen)}
        />
        {isOpen &&
          columns.map(({ heading, example, role }, place) => (
            <ChoiceRow<Role>
              key={String([place, heading])}
              title={heading || `Column ${place + 1}`}
              detail={[roleNames[role], example].filter(Boolean).join(' · ')}
              options={Object.keys(roleNames) as Role[]}
              nameOf={(option) => roleNames[option]}
              value={role}
              onChange={(chosen) => choose({ roles: { ...choices.roles, [place]: chosen } })}
            />
          ))}
      </Rows>
    </Column>
  );
}
