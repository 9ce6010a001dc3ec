import { useState } from 'react';
import { View } from 'react-native';
import { Chips, type ChoiceProps } from './choices';
import { Row, type RowProps } from './row';
import { space } from './tokens';

/** A row that opens to offer a choice. */
export function ChoiceRow<Value>({
  options,
  nameOf,
  value,
  onChange,
  ...row
}: RowProps & Omit<ChoiceProps<Value>, 'label'>) {
  const [isOpen, setOpen] = useState(false);
  function choose(option: Value) {
    setOpen(false);
    onChange(option);
  }
  return (
    <>
      <Row {...row} onPress={() => setOpen(!isOpen)} />
      {isOpen && (
        <View style={{ padding: space.lg, paddingTop: 0 }}>
          <Chips label={row.title} options={options} nameOf={nameOf} value={value} onChange={choose} />
        </View>
      )}
    </>
  );
}
