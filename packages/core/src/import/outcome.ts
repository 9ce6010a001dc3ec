import type { CalendarDate } from '../dates/calendar-date';
import type { Money } from '../money/money';
import type { AssetFields } from '../register/asset';
import type { AssetGroup } from '../register/kinds';
import type { Role } from './columns';

/** The whole file is refused. The message says why, and what to do. */
export class Unreadable extends Error {}

/** Is awaited now and then with the part that is done, so that a screen can stay responsive. */
export type OnProgress = (fraction: number) => Promise<unknown>;

export interface Problem {
  /** As a spreadsheet numbers it. Missing where it is about the whole file. */
  row?: number;
  message: string;
}

export type DatedValue = Money & { date: CalendarDate };

export interface ImportedAsset {
  /** The same at each reading of the file. A house and its loan may share a row and a name. */
  key: string;
  /** Where it first appears. */
  row: number;
  /** Only what the file says, or the owner chose. */
  stated: Partial<AssetFields> & Pick<AssetFields, 'name'>;
  /** What its name and its sign suggest, for an asset that is new. */
  guessed: Pick<AssetFields, 'kind' | 'isLiability'>;
  /** Oldest first, one for each date. */
  history: [DatedValue, ...DatedValue[]];
  /** False where the file has no dates, and today's was used. */
  isDated: boolean;
  /** Undefined where nothing in the file says, so that an owner's earlier correction stands. */
  isOwed?: boolean;
}

/** What the owner has said about this file. */
export interface Choices {
  sheet?: string;
  /** By the column's place. */
  roles?: Record<number, Role>;
  /** By the asset's key. */
  groups?: Record<string, AssetGroup>;
  decimalMark?: '.' | ',';
  dateOrder?: 'dmy' | 'mdy';
  /** Of the first month, where the headings have no years. */
  firstYear?: number;
  /** For amounts that name none. */
  currency: string;
  today: CalendarDate;
}

/** Something that the file does not settle. Until it is answered there are no assets. */
export interface Question {
  text: string;
  answers: { label: string; choice: Pick<Choices, 'decimalMark' | 'dateOrder' | 'firstYear'> }[];
}

export interface Outcome {
  sheets: string[];
  sheet?: string;
  columns: { heading: string; example: string; role: Role }[];
  question?: Question;
  assets: ImportedAsset[];
  /** What was left out for a fault, or needs a look. */
  problems: Problem[];
  /** Totals, which were left out on purpose. */
  skipped: Problem[];
}
