import { z } from 'zod';
import { limits } from '../limits';
import type { Asset } from '../register/asset';
import { assetGroups, groupOf } from '../register/kinds';
import type { Register } from '../register/register';
import { idSchema, paragraphSchema } from '../text/schemas';

/** What the owner chose for one contact. */
export const disclosureSchema = z.strictObject({
  /** Each covers assets that are added later, too. */
  groups: z.array(z.enum(assetGroups)).max(assetGroups.length).default([]),
  assetIds: z.array(idSchema).max(limits.assets).default([]),
  excludedAssetIds: z.array(idSchema).max(limits.assets).default([]),
  documentIds: z.array(idSchema).max(limits.documents).default([]),
  includeValues: z.boolean().default(false),
  includeNotes: z.boolean().default(false),
  message: paragraphSchema(limits.textLength).default(''),
});
export type Disclosure = z.infer<typeof disclosureSchema>;

export const nothingShared: Disclosure = disclosureSchema.parse({});

export type Disclosable = Pick<Asset, 'id' | 'kind' | 'isLiability' | 'closedOn'>;

/** A closed asset is never shared: it would send a contact looking for something that is gone. */
export function assetFilter(disclosure: Disclosure): (asset: Disclosable) => boolean {
  const [chosen, excluded] = [new Set(disclosure.assetIds), new Set(disclosure.excludedAssetIds)];
  return (asset) =>
    !asset.closedOn &&
    !excluded.has(asset.id) &&
    (chosen.has(asset.id) || disclosure.groups.includes(groupOf(asset)));
}

/** For the owner's own summary. */
export const everythingIn = ({ documents }: Register): Disclosure => ({
  ...nothingShared,
  groups: [...assetGroups],
  documentIds: [...documents.keys()],
  includeValues: true,
  includeNotes: true,
});

export const namingOnly = (disclosure: Disclosure, isKept: (id: string) => boolean): Disclosure => ({
  ...disclosure,
  assetIds: disclosure.assetIds.filter(isKept),
  excludedAssetIds: disclosure.excludedAssetIds.filter(isKept),
  documentIds: disclosure.documentIds.filter(isKept),
});

/** The items that a disclosure covers now, as a list that later additions cannot join. */
export const fixedAt = (disclosure: Disclosure, { assets, documents }: Register): Disclosure => ({
  ...disclosure,
  groups: [],
  assetIds: [...assets.values()].filter(assetFilter(disclosure)).map(({ id }) => id),
  excludedAssetIds: [],
  documentIds: disclosure.documentIds.filter((id) => documents.get(id)?.file),
});

/** What was released, less whatever the owner has withdrawn since. A rewritten message is withdrawn too. */
export function narrowed(released: Disclosure, current: Disclosure, register: Register): Disclosure {
  const { assetIds, documentIds } = fixedAt(current, register);
  const stillChosen = new Set([...assetIds, ...documentIds]);
  return {
    ...released,
    assetIds: released.assetIds.filter((id) => stillChosen.has(id)),
    documentIds: released.documentIds.filter((id) => stillChosen.has(id)),
    includeValues: released.includeValues && current.includeValues,
    includeNotes: released.includeNotes && current.includeNotes,
    message: released.message === current.message ? released.message : '',
  };
}
