import type { Asset } from '@organizer/core/register/asset';
import { useState } from 'react';
import { Rows } from '../../ui/card';
import { Row } from '../../ui/row';
import { CheckRow } from '../../ui/toggles';
import { compareNames } from '../shell/formats';

export const byName = (a: Asset, b: Asset): number => compareNames(a.name, b.name);

interface Props {
  label: string;
  assets: Asset[];
  value: string | null;
  onChange(id: string | null): void;
}

/** A choice of one asset, or none. */
export function AssetLink({ label, assets, value, onChange }: Props) {
  const [isChoosing, setChoosing] = useState(false);
  function choose(id: string | null) {
    onChange(id);
    setChoosing(false);
  }
  return (
    <Rows>
      <Row
        title={label}
        detail={assets.find(({ id }) => id === value)?.name ?? 'None'}
        onPress={assets.length > 0 ? () => setChoosing(!isChoosing) : undefined}
      />
      {isChoosing &&
        [...assets]
          .sort(byName)
          .map(({ id, name }) => (
            <CheckRow
              key={id}
              title={name}
              value={id === value}
              onChange={(isOn) => choose(isOn ? id : null)}
            />
          ))}
    </Rows>
  );
}
