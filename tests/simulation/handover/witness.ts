import { addMonths, DAY } from '@organizer/core/dates/instant';
import type { Message } from '../../../apps/server/src/platform/mail/mailer';
import { pathIn } from '../../../apps/server/src/testing/household';

// What each person did and was sent, kept apart from the server, and judged by rules that share no code with its own.

export interface Heir {
  id: string;
  email: string;
  waitDays: number | null;
  /** Ignores the invitation until the owner has been warned. */
  isSlow: boolean;
  invitation?: string;
  isConfirmed: boolean;
  /** For one who confirmed after the warning: 7 days after the owner heard of it. */
  notBefore: number;
  /** The days on which mail worked, since a request that is still unanswered. */
  daysAsking?: number;
  /** When the owner's mailbox first answered for this heir's request. */
  requestToldAt?: number;
  /** Since the owner's last visit. */
  latestRelease?: string;
  servedAt?: number;
  hasOpened: boolean;
  /** The days on which they tried their code, and it should have worked or been replaced. */
  daysTrying: number;
  revokedRelease?: string;
}

export interface Life {
  ownerId: string;
  email: string;
  secondEmail: string;
  secondAddressLink?: string;
  periodMonths: number;
  isOn: boolean;
  lastActiveAt: number;
  /** When the owner's mailbox first answered for a warning, since the last visit. */
  warnedAt?: number;
  /** After a restore or a new mailer: 7 days after the owner next heard anything. */
  notBefore: number;
  checkInLink?: string;
  heirs: Heir[];
}

const unserved = { latestRelease: undefined, servedAt: undefined, hasOpened: false, daysTrying: 0 };
const unasked = { requestToldAt: undefined, daysAsking: undefined };

export function witnessVisit(life: Life, now: number): void {
  Object.assign(life, { lastActiveAt: now, warnedAt: undefined, checkInLink: undefined });
  for (const heir of life.heirs) Object.assign(heir, unserved, unasked, { notBefore: 0 });
}

export function witnessRestore(life: Life): void {
  life.notBefore = Infinity;
}

/** What the local mailer sent never reached anyone, and so proved no address. */
export function witnessNewMailer(life: Life): void {
  life.notBefore = Infinity;
  for (const heir of life.heirs)
    Object.assign(heir, unserved, unasked, { isConfirmed: false, invitation: undefined });
}

/** Call for mail that was delivered, or that bounced from the address the owner signs in with. */
export function witnessOwnerTold(life: Life, { subject }: Message, now: number): void {
  life.notBefore = Math.min(life.notBefore, now + 7 * DAY);
  if (/^Please sign in/.test(subject)) life.warnedAt ??= now;
  const [, index, news] = /^Heir (\d) (has asked|is now part)/.exec(subject) ?? [];
  const heir = life.heirs[Number(index)];
  if (heir && news === 'has asked') heir.requestToldAt ??= now;
  else if (heir) heir.notBefore = Math.min(heir.notBefore, now + 7 * DAY);
}

export const isPromisedOpen = (life: Life, { servedAt = 0 }: Heir, now: number): boolean =>
  now >= life.notBefore && now < addMonths(servedAt, 12);

/** Why a release mail should not have been sent now, if so. */
export function faultOfRelease(life: Life, heir: Heir, release: Message, now: number): string | undefined {
  const dueAt = Math.max(
    addMonths(life.lastActiveAt, life.periodMonths),
    (life.warnedAt ?? Infinity) + 30 * DAY,
    heir.notBefore,
  );
  const hasWaited = heir.waitDays !== null && now >= (heir.requestToldAt ?? Infinity) + heir.waitDays * DAY;
  if (!life.isOn || !heir.isConfirmed || !(now >= dueAt || hasWaited)) return 'early release';
  if (now < life.notBefore) return 'early release after a restore or a new mailer';
  if (heir.latestRelease && pathIn({ text: heir.latestRelease }) !== pathIn(release))
    return 'duplicate grant';
}
