import { type CalendarDate, startOf } from '../dates/calendar-date';
import { addMonths, DAY } from '../dates/instant';
import type { Asset } from './asset';
import { type AssetGroup, groupOf } from './kinds';
import type { Register } from './register';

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
const ENDS_SOON_DAYS = 60;

export const isStale = (asset: Asset, today: CalendarDate): boolean =>
  !asset.closedOn &&
  (!asset.current ||
    addMonths(startOf(asset.current.date), freshForMonths[groupOf(asset)]) <= startOf(today));

/** Stays true once the day has passed, until the policy or paper is renewed. */
export const endsSoon = (end: CalendarDate, today: CalendarDate): boolean =>
  startOf(end) - startOf(today) <= ENDS_SOON_DAYS * DAY;

export interface Expiry {
  type: 'asset' | 'document';
  id: string;
  name: string;
  date: CalendarDate;
}

/** The end dates of open policies and of documents, soonest first. */
export const expiriesIn = ({ assets, documents }: Register): Expiry[] =>
  [
    ...[...assets.values()].flatMap(({ id, name, closedOn, policyEndDate: date }) =>
      date && !closedOn ? [{ type: 'asset' as const, id, name, date }] : [],
    ),
    ...[...documents.values()].flatMap(({ id, title: name, expiresOn: date }) =>
      date ? [{ type: 'document' as const, id, name, date }] : [],
    ),
  ].sort((a, b) => startOf(a.date) - startOf(b.date));
