import { type Disclosure, everythingIn, narrowed } from '@organizer/core/handover/disclosure';
import { buildPackage, type Package } from '@organizer/core/handover/package';
import { converterTo } from '@organizer/core/money/convert';
import { withOwnRates } from '@organizer/core/money/own-rates';
import type { Register } from '@organizer/core/register/register';
import type { Contact } from '../contacts/contacts';
import type { Context } from '../platform/context';
import { currentRates } from '../rates/sources';
import { salvageRegister } from '../sync/records';

async function packageOf(
  ctx: Context,
  ownerId: string,
  choose: (register: Register) => Disclosure,
): Promise<Package> {
  const { register, isIncomplete } = await salvageRegister(ctx, ctx.db, ownerId);
  const { baseCurrency, ownRates } = register.preferences;
  const convert = converterTo(baseCurrency, withOwnRates((await currentRates(ctx)).rates, ownRates));
  return { ...buildPackage(register, choose(register), convert), ...(isIncomplete && { isIncomplete }) };
}

/** What a contact would receive now, or what is left of what was `released` to them. */
export const packageFor = (
  ctx: Context,
  { ownerId, disclosure }: Contact,
  released?: Disclosure,
): Promise<Package> =>
  packageOf(ctx, ownerId, (register) => (released ? narrowed(released, disclosure, register) : disclosure));

export const wholePackageOf = (ctx: Context, ownerId: string): Promise<Package> =>
  packageOf(ctx, ownerId, everythingIn);
