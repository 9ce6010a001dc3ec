import { addMonths, DAY } from '@organizer/core/dates/instant';

// What each person did and was sent, kept apart from the server, and judged by rules that share no code with its own.

export interface Heir {
  id: string;
  email: string;
  waitDays: number | null;
  invitation?: string;
  isConfirmed: boolean;
  /** When the owner's mailbox first answered for this heir's request. */
  requestToldAt?: number;
  /** Since the owner's last visit. */
  links: string[];
  latestRelease?: string;
  hasOpened: boolean;
}

export interface Life {
  ownerId: string;
  email: string;
  periodMonths: number;
  isOn: boolean;
  lastActiveAt: number;
  /** When the owner's mailbox first answered for a warning, since the last visit. */
  warnedAt?: number;
  checkInLink?: string;
  heirs: Heir[];
}

export function witnessVisit(life: Life, now: number): void {
  Object.assign(life, { lastActiveAt: now, warnedAt: undefined, checkInLink: undefined });
  for (const heir of life.heirs)
    Object.assign(heir, { requestToldAt: undefined, links: [], latestRelease: undefined, hasOpened: false });
}

/** Why a release mail should not have been sent now, if so. */
export function faultOfRelease(
  life: Life,
  heir: Heir,
  link: string,
  now: number,
  restoredAt: number,
): string | undefined {
  const isDue =
    now >= addMonths(life.lastActiveAt, life.periodMonths) && now >= (life.warnedAt ?? Infinity) + 30 * DAY;
  const hasWaited = heir.waitDays !== null && now >= (heir.requestToldAt ?? Infinity) + heir.waitDays * DAY;
  if (!life.isOn || !heir.isConfirmed || !(isDue || hasWaited)) return 'early release';
  if (now < restoredAt + 7 * DAY) return 'early release after a restore';
  if (heir.links.some((known) => known !== link)) return 'duplicate grant';
}
