import { folderNames } from '@organizer/core/register/document';
import { groupNames } from '@organizer/core/register/kinds';
import type { Sheet } from '../platform/archive/spreadsheet';
import type { Export } from './format';

/** The headings are ones that the import knows. */
export function sheetsOf({ assets, documents }: Export): Sheet[] {
  const names = new Map(assets.map(({ id, name }) => [id, name]));
  const identityOf = (asset: Export['assets'][number]) => ({
    Name: asset.name,
    Kind: groupNames[asset.kind],
    'Is debt': asset.isLiability ? 'yes' : 'no',
    Institution: asset.institution,
    'Reference ends in': asset.referenceLast4,
  });
  const worthOf = (point: Export['assets'][number]['history'][number] | undefined) => ({
    'Whole value': point && { amount: point.amount, currency: point.currency },
    Currency: point?.currency,
    'Valued on': point && { date: point.date },
  });

  const assetRows = assets.map((asset) => ({
    ...identityOf(asset),
    ...worthOf(asset.history.at(-1)),
    'Share in percent': `${asset.sharePercent}%`,
    'Closed on': asset.closedOn && { date: asset.closedOn },
    'Secured on': names.get(asset.securedOn ?? ''),
    'Insured for': asset.insured,
    'Insured in': asset.insured?.currency,
    'Policy ends': asset.policyEndDate && { date: asset.policyEndDate },
    Location: asset.locationText,
    Beneficiary: asset.beneficiaryNote,
    Notes: asset.notes,
    'Who to call': asset.whoToCall,
    Instructions: asset.instructions,
  }));
  const documentRows = documents.map(({ title, folder, assetId, addedOn, expiresOn, path }) => ({
    Title: title,
    Folder: folderNames[folder],
    'Linked to': names.get(assetId ?? ''),
    'Added on': addedOn && { date: addedOn },
    'Expires on': expiresOn && { date: expiresOn },
    File: path,
  }));
  return [
    { name: 'Assets', rows: assetRows },
    {
      name: 'History',
      rows: assets.flatMap((asset) =>
        asset.history.map((point) => ({ ...identityOf(asset), ...worthOf(point) })),
      ),
    },
    { name: 'Documents', rows: documentRows },
  ];
}
