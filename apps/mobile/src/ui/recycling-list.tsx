import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { View, type ViewProps } from 'react-native';

/** A browser reports a cell's size a moment late, and FlashList throws if the cell has gone by then. */
function Cell({ onLayout, index: _, ...props }: ViewProps & { index: number }) {
  const listener = useRef(onLayout);
  useLayoutEffect(() => {
    listener.current = onLayout;
    return () => {
      listener.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => listener.current?.(event)} />;
}

/** All that the screen has left, and a few rows even in a low window or under large text. */
const ROOM = { flexGrow: 1, height: 240 };

/** FlashList changes its layout while it renders, so it gets its props only from renders that React has committed. */
export function RecyclingList<Item>(props: FlashListProps<Item>) {
  const [committed, setCommitted] = useState(props);
  useLayoutEffect(() => setCommitted(props), [props]);
  return useMemo(
    () => (
      <View style={ROOM}>
        <FlashList {...committed} nestedScrollEnabled CellRendererComponent={Cell} />
      </View>
    ),
    [committed],
  );
}
