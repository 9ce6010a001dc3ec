import type { Register } from '../register/register';
import { assetFilter, type Disclosure } from './disclosure';

const gains = <T>(before: T[], after: T[]): T[] => {
  const known = new Set(before);
  return after.filter((item) => !known.has(item));
};

/** Whether the contact could see anything new. */
export function sharesMore(before: Disclosure, after: Disclosure, { assets }: Register): boolean {
  const [wasShared, isShared] = [assetFilter(before), assetFilter(after)];
  const isNewlyShared = (id: string) => {
    const asset = assets.get(id);
    // A closed asset may be opened again.
    const open = asset && { ...asset, closedOn: null };
    return open && isShared(open) && !wasShared(open);
  };
  return (
    gains(before.groups, after.groups).length > 0 ||
    gains(before.documentIds, after.documentIds).length > 0 ||
    // One that is unknown may still be on its way from a device.
    gains(before.assetIds, after.assetIds).some((id) => isNewlyShared(id) ?? true) ||
    gains(after.excludedAssetIds, before.excludedAssetIds).some(
      (id) => isNewlyShared(id) ?? after.groups.length > 0,
    ) ||
    (after.includeValues && !before.includeValues) ||
    (after.includeNotes && !before.includeNotes) ||
    (after.message !== '' && after.message !== before.message)
  );
}

/** Whether the contact could get it sooner, or with less proof. In `change`, undefined keeps a term and null ends it. */
export function easesAccess(
  before: { requestWaitDays: number | null; hasPassphrase: boolean },
  change: { requestWaitDays?: number | null; passphrase?: string | null },
): boolean {
  const isSooner = (change.requestWaitDays ?? Infinity) < (before.requestWaitDays ?? Infinity);
  return isSooner || (before.hasPassphrase && change.passphrase !== undefined);
}
