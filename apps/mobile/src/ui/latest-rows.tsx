import { type ReactElement, useState } from 'react';
import { Button } from './button';
import { Rows, Section } from './card';

const FIRST_ROWS = 5;

interface Props<Item> {
  title: string;
  /** Oldest first. */
  items: readonly Item[];
  renderRow(item: Item): ReactElement;
}

/** The newest few, and more each time that they are asked for. */
export function LatestRows<Item>({ title, items, renderRow }: Props<Item>) {
  const [count, setCount] = useState(FIRST_ROWS);
  const more = items.length > count && (
    <Button variant="text" label="Show older" onPress={() => setCount(count * 5)} />
  );
  return (
    <Section title={title} aside={more}>
      <Rows>{items.slice(-count).reverse().map(renderRow)}</Rows>
    </Section>
  );
}
