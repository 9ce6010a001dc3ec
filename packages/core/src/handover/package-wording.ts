import { formatDate } from '../dates/format';
import { toDecimal } from '../money/decimal';
import { formatMoney } from '../money/format';
import type { Money } from '../money/money';
import { countedAmount, isOwnedWhole, signedAmount } from '../register/asset';
import { groupNames } from '../register/kinds';
import type { SharedAsset } from './package';

const present = (parts: (string | null | undefined | false)[]) =>
  parts.filter((part): part is string => Boolean(part));

/** A shared asset in words. The owner's preview and the contact's page both print exactly these. */
export function describeSharedAsset(asset: SharedAsset, locale: string) {
  const { current, converted, insured, policyEndDate, sharePercent = '100' } = asset.values ?? {};
  const signed = ({ amount, currency }: Money) => formatMoney(signedAmount(asset, amount), currency, locale);
  return {
    detail: present([
      !asset.isLiability && groupNames[asset.kind],
      asset.institution,
      asset.referenceLast4 && `ending ${asset.referenceLast4}`,
      current && formatDate(current.date, locale),
    ]).join(' · '),
    amount: current
      ? formatMoney(countedAmount({ ...asset, sharePercent }, current.amount), current.currency, locale)
      : null,
    converted: converted ? `≈ ${signed(converted)}` : null,
    lines: present([
      current && !isOwnedWhole({ sharePercent }) && `A ${sharePercent}% share of ${signed(current)}`,
      insured && `Insured for ${formatMoney(toDecimal(insured.amount), insured.currency, locale)}`,
      policyEndDate && `Policy ends ${formatDate(policyEndDate, locale)}`,
      asset.notes?.locationText,
      asset.notes?.beneficiaryNote && `Beneficiary: ${asset.notes.beneficiaryNote}`,
      asset.notes?.notes,
      asset.notes?.whoToCall && `Who to call: ${asset.notes.whoToCall}`,
      asset.notes?.instructions,
    ]),
  };
}

export const NOT_PROOF =
  'A long silence is not proof of death, and this is not a will. It gives no right to any money or property.';

export const INCOMPLETE =
  'A record is damaged on the server, so something may be missing here. Whoever runs the server can restore it.';

export const firstStepsFor = (ownerName: string): string[] => [
  `Try to reach ${ownerName}, or someone close to them.`,
  'If they have died, get several official copies of the death certificate. Most institutions ask for one.',
  'Look for a will. It names the executor, who can act for the estate.',
  'Write to each institution. Give the name, and the end of the reference where there is one. Ask what they need from you.',
  'Keep paying for insurance on any property, and take advice before you repay a loan or close an account.',
];
