import type { Package, SharedAsset } from '@organizer/core/handover/package';
import {
  describeSharedAsset,
  firstStepsFor,
  INCOMPLETE,
  NOT_PROOF,
} from '@organizer/core/handover/package-wording';
import { describeFile } from '@organizer/core/register/file-types';
import { folded } from '@organizer/core/text/folded';
import { type Passage, printoutOf } from '../platform/archive/printout';
import { dayOf, LOCALE } from '../platform/mail/wording';

function passagesOf(asset: SharedAsset): Passage[] {
  const { detail, amount, converted, lines } = describeSharedAsset(asset, LOCALE);
  // A sign such as $ stands for many currencies.
  const currency = asset.values?.current?.currency ?? '';
  const value =
    amount && [amount, !amount.includes(currency) && `(${currency})`, converted].filter(Boolean).join(' ');
  return [
    ['item', asset.isLiability ? `${asset.name} (a loan)` : asset.name],
    ...[value ?? '', detail, ...lines].map((line): Passage => ['detail', line]),
  ];
}

/** An heir writes one letter to each institution. Items with none come last. */
function byInstitution(assets: readonly SharedAsset[]): Passage[] {
  const groups = new Map<string, SharedAsset[]>();
  for (const asset of assets) {
    const group = groups.get(folded(asset.institution)) ?? [];
    groups.set(folded(asset.institution), group);
    group.push(asset);
  }
  return [...groups]
    .sort(([a], [b]) => Number(!a) - Number(!b) || a.localeCompare(b))
    .flatMap(([, items]): Passage[] => [
      ['heading', items[0]?.institution || 'With no institution'],
      ...items.flatMap(passagesOf),
    ]);
}

export const summaryOf = (
  { message, assets, documents, isIncomplete }: Package,
  { ownerName, contactName }: { ownerName: string; contactName?: string },
  now: number,
): Promise<Buffer> =>
  printoutOf([
    ['title', contactName ? `From ${ownerName}, for ${contactName}` : `What ${ownerName} owns and owes`],
    ['paragraph', `Made on ${dayOf(now)}. ${NOT_PROOF}`],
    ['paragraph', isIncomplete ? INCOMPLETE : ''],
    ['heading', message && `A message from ${ownerName}`],
    ['paragraph', message],
    ['heading', 'First steps'],
    ...firstStepsFor(ownerName).map((step, index): Passage => ['paragraph', `${index + 1}. ${step}`]),
    ...byInstitution(assets),
    ['heading', documents.length > 0 ? 'Documents' : ''],
    ...documents.map((document): Passage => ['paragraph', `${document.title} (${describeFile(document)})`]),
  ]);
