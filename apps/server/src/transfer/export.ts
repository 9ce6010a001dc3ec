import { utcDateOf } from '@organizer/core/dates/calendar-date';
import { toIso } from '@organizer/core/dates/instant';
import { namingOnly } from '@organizer/core/handover/disclosure';
import { folderNames } from '@organizer/core/register/document';
import { getOwner } from '../account/owners';
import { contactsOf } from '../contacts/contacts';
import { documentEntries } from '../documents/download';
import { readPlan } from '../handover/plans';
import { findSecondAddress } from '../handover/second-address';
import { spreadsheetOf } from '../platform/archive/spreadsheet';
import { zipOf } from '../platform/archive/zip';
import type { Context } from '../platform/context';
import type { Attachment } from '../platform/http/attachment';
import { loadRegister } from '../sync/records';
import { sheetsOf } from './export-sheets';
import { DATA_FILE, type Export, FORMAT, VERSION } from './format';

export async function exportZip(ctx: Context, ownerId: string): Promise<Attachment> {
  const { db, clock } = ctx;
  const register = await loadRegister(ctx, db, ownerId);
  const { name, email } = await getOwner(ctx, db, ownerId);
  const { status, periodMonths } = await readPlan(ctx, db, ownerId);
  const documents = [...register.documents.values()];
  const stored = documents.flatMap(({ file, ...document }) => (file ? [{ ...document, ...file }] : []));
  const files = await documentEntries(
    ctx,
    ownerId,
    stored,
    ({ folder }) => `Documents/${folderNames[folder]}`,
  );
  const paths = new Map(
    files.map((entry, index) => [stored[index]?.id, 'open' in entry ? entry.path : null]),
  );

  const data: Export = {
    format: FORMAT,
    version: VERSION,
    exportedAt: toIso(clock.now()),
    owner: { name, email, secondAddress: (await findSecondAddress(ctx, db, ownerId))?.email ?? null },
    preferences: register.preferences,
    plan: { status, periodMonths },
    assets: [...register.assets.values()].map(({ current, history, ...fields }) => ({
      ...fields,
      history: history.map(({ id, date, amount, currency }) => ({ id, date, amount, currency })),
    })),
    documents: documents.map(({ file, ...fields }) => ({
      ...fields,
      path: paths.get(fields.id) ?? null,
      sha256: file?.sha256 ?? null,
    })),
    contacts: (await contactsOf(ctx, db, ownerId)).map(
      ({ name, email, relationship, disclosure, requestWaitDays, passphraseHash }) => ({
        ...{ name, email, relationship, requestWaitDays, passphraseHash },
        disclosure: namingOnly(disclosure, (id) => register.assets.has(id) || register.documents.has(id)),
      }),
    ),
  };
  return zipOf(`Asset export ${utcDateOf(clock.now())}`, [
    { path: DATA_FILE, bytes: Buffer.from(JSON.stringify(data, null, 1)) },
    { path: 'Assets.xlsx', bytes: await spreadsheetOf(sheetsOf(data)) },
    ...files,
  ]);
}
