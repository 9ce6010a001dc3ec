import { type Disclosure, narrowed } from '@organizer/core/handover/disclosure';
import { buildPackage, type Package } from '@organizer/core/handover/package';
import { converterTo } from '@organizer/core/money/convert';
import type { Contact } from '../contacts/contacts';
import type { Context } from '../platform/context';
import { currentRates } from '../rates/current-rates';
import { loadRegister } from '../sync/records';

/** What a contact would receive now, or what is left of what was `released` to them. */
export async function packageFor(ctx: Context, contact: Contact, released?: Disclosure): Promise<Package> {
  const register = await loadRegister(ctx, ctx.db, contact.ownerId);
  const convert = converterTo(register.preferences.baseCurrency, (await currentRates(ctx)).rates);
  return buildPackage(
    register,
    released ? narrowed(released, contact.disclosure, register) : contact.disclosure,
    convert,
  );
}
