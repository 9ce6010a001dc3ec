import { ScrollView } from 'react-native';
import { Chips } from './choices';
import { Field } from './field';
import { Icon } from './icon';

interface Props<Filter> {
  label: string;
  text: string;
  onChangeText(text: string): void;
  filters: readonly Filter[];
  nameOf(filter: Filter): string;
  filter: Filter | 'all';
  onChangeFilter(filter: Filter | 'all'): void;
}

/** A search box with a row of filters below it. */
export const SearchBar = <Filter,>({
  label,
  text,
  onChangeText,
  filters,
  nameOf,
  filter,
  onChangeFilter,
}: Props<Filter>) => (
  <>
    <Field
      hideLabel
      label={label}
      placeholder={label}
      inputMode="search"
      autoCorrect={false}
      maxLength={200}
      value={text}
      onChangeText={onChangeText}
      trailing={<Icon name="search" />}
    />
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
    >
      <Chips<Filter | 'all'>
        label="Show"
        options={['all', ...filters]}
        nameOf={(option) => (option === 'all' ? 'All' : nameOf(option))}
        value={filter}
        onChange={onChangeFilter}
      />
    </ScrollView>
  </>
);
