import { type CalendarDate, startOf } from '../dates/calendar-date';
import { addMonths, DAY } from '../dates/instant';
import type { Asset } from './asset';
import { type AssetGroup, groupOf } from './kinds';

/** Houses, policies and belongings are valued less often than accounts. */
const freshForMonths: Record<AssetGroup, number> = {
  bank: 6,
  investment: 6,
  cash: 6,
  liability: 6,
  property: 12,
  insurance: 12,
  other: 12,
};
const POLICY_NOTICE_DAYS = 60;

export const isStale = (asset: Asset, today: CalendarDate): boolean =>
  !asset.closedOn &&
  (!asset.current ||
    addMonths(startOf(asset.current.date), freshForMonths[groupOf(asset)]) <= startOf(today));

/** Stays true once the policy has ended, until it is renewed or closed. */
export const isPolicyEnding = ({ closedOn, policyEndDate }: Asset, today: CalendarDate): boolean =>
  !closedOn && policyEndDate !== null && startOf(policyEndDate) - startOf(today) <= POLICY_NOTICE_DAYS * DAY;
