import type { Migration } from 'kysely';
import { accounts } from './010-accounts';
import { server } from './020-server';
import { mail } from './030-mail';
import { sync } from './040-sync';
import { documents } from './050-documents';
import { handover } from './060-handover';
import { rates } from './070-rates';
import { handoverTrust } from './080-handover-trust';
import { readings } from './090-readings';
import { ratesByCurrency } from './100-rates-by-currency';
import { security } from './110-security';
import { arrivingFiles } from './120-arriving-files';
import { catalog } from './130-catalog';

/** Run in order of name. A released migration never changes. */
export const migrations: Record<string, Migration> = {
  '010-accounts': accounts,
  '020-server': server,
  '030-mail': mail,
  '040-sync': sync,
  '050-documents': documents,
  '060-handover': handover,
  '070-rates': rates,
  '080-handover-trust': handoverTrust,
  '090-readings': readings,
  '100-rates-by-currency': ratesByCurrency,
  '110-security': security,
  '120-arriving-files': arrivingFiles,
  '130-catalog': catalog,
};
