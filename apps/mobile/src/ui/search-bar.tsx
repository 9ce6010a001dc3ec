import Cross from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Chips, type ChoiceProps } from './choices';
import { Field } from './field';
import { Icon } from './icon';
import { Later } from './later';
import { useColors, useLayout } from './theme';
import { size, space } from './tokens';
import { Touchable } from './touchable';

interface Props<Filter> {
  label: string;
  text: string;
  onChangeText(text: string): void;
  filters: readonly Filter[];
  nameOf(filter: Filter): string;
  filter: Filter | 'all';
  onChangeFilter(filter: Filter | 'all'): void;
}

/** One line of chips that runs to the edges of the screen. */
function Filters<Value>(props: ChoiceProps<Value>) {
  const { width, gutter, hasTwoPanes } = useLayout();
  const scroller = useRef<ScrollView>(null);
  const [fullWidth, setFullWidth] = useState(0);
  const overflow = Math.max(0, fullWidth - Math.min(width, size.listPane));
  const x = (overflow * props.options.indexOf(props.value)) / (props.options.length - 1);
  // A filter that another screen has set must come into view, or the list would seem to have lost rows.
  useEffect(() => void scroller.current?.scrollTo({ x }), [x]);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      // A mouse cannot swipe.
      showsHorizontalScrollIndicator={hasTwoPanes}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={setFullWidth}
      style={{
        flexGrow: 0,
        flexShrink: 0,
        marginHorizontal: -gutter,
        marginTop: -space.xs,
        marginBottom: -space.sm,
      }}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingVertical: space.xs }}
    >
      <Chips {...props} />
    </ScrollView>
  );
}

/** A search box with a row of filters below it. */
export function SearchBar<Filter>({
  label,
  text,
  onChangeText,
  filters,
  nameOf,
  filter,
  onChangeFilter,
}: Props<Filter>) {
  const colors = useColors();
  const clear = (
    <Touchable
      aria-label="Clear the search"
      onPress={() => onChangeText('')}
      style={{ alignItems: 'center', marginRight: -space.sm }}
    >
      <Cross aria-hidden color={colors.text} size={20} strokeWidth={1.75} />
    </Touchable>
  );
  return (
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
        leading={
          <View style={{ marginLeft: space.md, marginRight: -space.md }}>
            <Icon name="search" />
          </View>
        }
        trailing={text !== '' && clear}
      />
      <Later>
        <Filters<Filter | 'all'>
          label="Show"
          options={['all', ...filters]}
          nameOf={(option) => (option === 'all' ? 'All' : nameOf(option))}
          value={filter}
          onChange={onChangeFilter}
        />
      </Later>
    </>
  );
}
