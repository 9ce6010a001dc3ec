import { formatDate } from '../dates/format';
import { toDecimal } from '../money/decimal';
import { formatMoney } from '../money/format';
import type { Money } from '../money/money';
import { groupNames } from '../register/kinds';
import { signedAmount } from '../register/position';
import type { SharedAsset } from './package';

const present = (parts: (string | null | undefined | false)[]) =>
  parts.filter((part): part is string => Boolean(part));

/** A shared asset in words. The owner's preview and the contact's page both print exactly these. */
export function describeSharedAsset(asset: SharedAsset, locale: string) {
  const { current, converted, insured, policyEndDate } = asset.values ?? {};
  const signed = ({ amount, currency }: Money) => formatMoney(signedAmount(asset, amount), currency, locale);
  return {
    detail: present([
      !asset.isLiability && groupNames[asset.kind],
      asset.institution,
      asset.referenceLast4 && `ending ${asset.referenceLast4}`,
      current && formatDate(current.date, locale),
    ]).join(' · '),
    amount: current ? signed(current) : null,
    converted: converted ? `≈ ${signed(converted)}` : null,
    lines: present([
      insured && `Insured for ${formatMoney(toDecimal(insured.amount), insured.currency, locale)}`,
      policyEndDate && `Policy ends ${formatDate(policyEndDate, locale)}`,
      asset.notes?.locationText,
      asset.notes?.beneficiaryNote && `Beneficiary: ${asset.notes.beneficiaryNote}`,
      asset.notes?.notes,
    ]),
  };
}
