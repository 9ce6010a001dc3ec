import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardSlice, SectionHeader, type SectionHeaderProps } from './card';
import { RecyclingList } from './recycling-list';
import { space } from './tokens';

interface Props<Item> {
  groups: (SectionHeaderProps & { items: Item[] })[];
  renderRow(item: Item): ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

/** Cards of rows under headings, of which only those in view are drawn. */
export function GroupedList<Item extends { id: string }>({ groups, renderRow, header, footer }: Props<Item>) {
  const entries = groups
    .filter(({ items }) => items.length > 0)
    .flatMap(({ items, ...header }) => [
      { key: header.title, header },
      ...items.map((item, index) => ({
        key: item.id,
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      })),
    ]);
  return (
    <RecyclingList
      data={entries}
      keyExtractor={({ key }) => key}
      getItemType={(entry) => ('header' in entry ? 'header' : 'row')}
      // As on phones. A browser's default is twice that, and each new search would draw those rows too.
      drawDistance={250}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={<View style={{ paddingBottom: space.xl }}>{footer}</View>}
      renderItem={({ item: entry }) =>
        'header' in entry ? (
          <SectionHeader {...entry.header} />
        ) : (
          <>
            <CardSlice isFirst={entry.isFirst} isLast={entry.isLast}>
              {renderRow(entry.item)}
            </CardSlice>
            {entry.isLast && <View style={{ height: space.md }} />}
          </>
        )
      }
    />
  );
}
