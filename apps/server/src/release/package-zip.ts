import type { Package, SharedAsset } from '@organizer/core/handover/package';
import { groupNames, groupOf } from '@organizer/core/register/kinds';
import { documentEntries } from '../documents/download';
import { type Sheet, spreadsheetOf } from '../platform/archive/spreadsheet';
import { zipOf } from '../platform/archive/zip';
import type { Context } from '../platform/context';
import type { Attachment } from '../platform/http/attachment';
import { summaryOf } from '../printouts/summary';

function rowOf(asset: SharedAsset): Sheet['rows'][number] {
  const { values, notes } = asset;
  const { current, insured, policyEndDate, sharePercent } = values ?? {};
  return {
    Name: asset.name,
    Kind: groupNames[groupOf(asset)],
    Institution: asset.institution,
    'Reference ends in': asset.referenceLast4,
    'Whole value': current && {
      amount: (asset.isLiability ? '-' : '') + current.amount,
      currency: current.currency,
    },
    Currency: current?.currency,
    'Valued on': current && { date: current.date },
    'Share in percent': sharePercent && { amount: sharePercent },
    'Insured for': insured,
    'Insured in': insured?.currency,
    'Policy ends': policyEndDate && { date: policyEndDate },
    Location: notes?.locationText,
    Beneficiary: notes?.beneficiaryNote,
    Notes: notes?.notes,
    'Who to call': notes?.whoToCall,
    Instructions: notes?.instructions,
  };
}

/** Made from the package alone, so that it can hold nothing that the preview did not show. */
export async function packageZip(
  ctx: Context,
  ownerId: string,
  contents: Package,
  names: { ownerName: string; contactName: string },
): Promise<Attachment> {
  const sheets: Sheet[] = [
    { name: 'Assets and loans', rows: contents.assets.map(rowOf) },
    { name: 'Documents', rows: contents.documents.map(({ title }) => ({ Title: title })) },
    { name: 'Message', rows: [{ From: names.ownerName, To: names.contactName, Message: contents.message }] },
  ];
  return zipOf(`From ${names.ownerName}`, [
    { path: 'Summary.pdf', bytes: await summaryOf(contents, names, ctx.clock.now()) },
    { path: 'Assets and loans.xlsx', bytes: await spreadsheetOf(sheets) },
    ...(await documentEntries(ctx, ownerId, contents.documents, () => 'Documents')),
  ]);
}
