import { createHash } from 'node:crypto';
import { DAY, HOUR } from '@organizer/core/dates/instant';
import { startSession } from '../../../apps/server/src/auth/sessions';
import { type Message, NoSuchMailbox } from '../../../apps/server/src/platform/mail/mailer';
import { pathIn } from '../../../apps/server/src/testing/household';
import { codeIn } from '../../support/client';
import {
  faultOfRelease,
  type Heir,
  isPromisedOpen,
  type Life,
  witnessNewMailer,
  witnessOwnerTold,
  witnessRestore,
  witnessVisit,
} from './witness';
import { startWorld } from './world';

const TROUBLED_DAYS = 730;
/** Long enough for the longest period, its notice and every hold. */
const CALM_DAYS = 450;
/** The longest wait, every hold, and room for refused mail. */
const MOST_DAYS_ASKING = 80;
const MOST_DAYS_TRYING = 25;

function seeded(seed: number) {
  let state = seed * 2654435761;
  const random = () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
  const below = (limit: number) => Math.floor(random() * limit);
  return {
    below,
    chance: (probability: number) => random() < probability,
    pick: <T>(options: T[]) => options[below(options.length)] as T,
  };
}

/** Lives on one troubled server. In the end every owner is gone, and every heir must have been served. */
export async function simulate(seed: number, count: number) {
  const { below, chance, pick } = seeded(seed);
  // Drawn apart, so that a seed has the same troubles on PostgreSQL, where the order of concurrent work varies.
  const fate = seeded(-seed);
  const world = await startWorld();
  const { clock, mailer } = world.server;
  const faults: string[] = [];
  const seen = {
    releases: 0,
    earlyRequests: 0,
    lastMinuteReturns: 0,
    outages: 0,
    crashes: 0,
    restores: 0,
    closedMailboxes: 0,
    lateContacts: 0,
    revocations: 0,
    secondAddresses: 0,
  };
  const allMail = createHash('sha256');
  const latestMail = new Map<string, Message>();
  const closed = new Set<string>();
  let lives: Life[] = [];
  let backup: Life[] | undefined;
  let [mailDownUntil, isCalm] = [0, false];
  const isMailUp = () => isCalm || clock.now() >= mailDownUntil;
  const blame = (fault: string, { email }: Heir) => faults.push(`${fault}: seed ${seed}, ${email}`);

  function witness(message: Message, isDelivered: boolean): void {
    const [, index, heirIndex] = /(\d+)(?:-(\d))?@/.exec(message.to) ?? [];
    const life = lives[Number(index)];
    const heir = life?.heirs[Number(heirIndex)];
    if (!life) return;
    if (isDelivered) latestMail.set(message.to, message);
    if (!heir) {
      if (isDelivered || message.to === life.email) witnessOwnerTold(life, message, clock.now());
      if (isDelivered && message.text.includes('/check-in/')) life.checkInLink = pathIn(message);
      if (isDelivered && message.text.includes('/second-address/')) life.secondAddressLink = pathIn(message);
      return;
    }
    if (/has named you/.test(message.subject)) heir.invitation = pathIn(message);
    if (/request has ended|share something/.test(message.subject)) heir.daysAsking = undefined;
    if (!/share something/.test(message.subject)) return;
    const fault = faultOfRelease(life, heir, message, clock.now());
    if (fault) blame(fault, heir);
    if (!heir.latestRelease) seen.releases++;
    heir.servedAt ??= clock.now();
    heir.latestRelease = message.text;
  }

  mailer.send = async (message) => {
    allMail.update(`${clock.now()} ${message.to} ${message.subject}\n`);
    if (!isMailUp() || (!isCalm && chance(0.05))) throw new Error('Try later');
    witness(message, !closed.has(message.to));
    if (closed.has(message.to)) throw new NoSuchMailbox();
  };

  async function act(life: Life, method: 'POST' | 'PUT' | 'DELETE', url: string, body?: object) {
    const { ctx, call } = world.server;
    const { accessToken } = await startSession(ctx, ctx.db, life.ownerId, 'A test');
    const response = await call(method, url, body, { authorization: `Bearer ${accessToken}` });
    if (response.statusCode !== 200) throw new Error(`${url}: ${response.body}`);
    witnessVisit(life, clock.now());
    await ctx.courier.idle();
    return response.json();
  }

  /** Waits for the mail that it causes. */
  async function submit(path: string, fields?: Record<string, string>) {
    const response = await world.server.submit(path, fields);
    await world.server.ctx.courier.idle();
    return response;
  }

  const opens = async (text: string) =>
    (await submit(pathIn({ text }), { code: codeIn({ text }) })).statusCode === 303;
  const renews = async (text: string) => (await submit(`${pathIn({ text })}/new-code`)).statusCode < 400;

  async function answerMail(life: Life, heir: Heir): Promise<void> {
    if (!heir.isConfirmed && heir.invitation && (!heir.isSlow || life.warnedAt) && chance(0.2)) {
      const { invitation } = heir;
      // Set first, as the owner's mail arrives before the answer does.
      Object.assign(heir, { invitation: undefined, notBefore: life.warnedAt ? Infinity : 0 });
      heir.isConfirmed = (await submit(invitation)).statusCode === 200;
      if (heir.isConfirmed && life.warnedAt) seen.lateContacts++;
    }
    const { latestRelease, revokedRelease } = heir;
    if (latestRelease && !heir.hasOpened && (heir.daysTrying > 0 || chance(0.1))) {
      heir.hasOpened = await opens(latestRelease);
      if (!heir.hasOpened) await renews(latestRelease);
      if (isMailUp() && isPromisedOpen(life, heir, clock.now()) && ++heir.daysTrying === MOST_DAYS_TRYING)
        blame('lost release: it does not open', heir);
    }
    if (revokedRelease && chance(0.5)) {
      if ((await opens(revokedRelease)) || (await renews(revokedRelease))) blame('revoked, but open', heir);
      heir.revokedRelease = undefined;
    }
  }

  async function askEarly(heir: Heir): Promise<void> {
    const { email } = heir;
    await submit('/ask', { email });
    const answer = await submit('/ask/code', { email, code: codeIn(latestMail.get(email)) });
    if (answer.statusCode >= 400) return;
    seen.earlyRequests++;
    heir.daysAsking ??= 0;
  }

  async function revoke(life: Life, served: Heir[]): Promise<void> {
    const one = chance(0.5) ? pick(served) : undefined;
    seen.revocations++;
    for (const heir of one ? [one] : served) heir.revokedRelease = heir.latestRelease;
    await act(life, 'DELETE', one ? `/contacts/${one.id}/grant` : '/plan/grants');
  }

  async function liveOneDay(life: Life, isAlive: boolean): Promise<void> {
    const served = life.heirs.filter(({ latestRelease }) => latestRelease);
    if (life.secondAddressLink) {
      if ((await submit(life.secondAddressLink)).statusCode === 200) seen.secondAddresses++;
      life.secondAddressLink = undefined;
    }
    if (chance(0.002)) closed.add(life.secondEmail);
    if (isAlive && served.length > 0 && chance(0.1)) await revoke(life, served);
    else if (isAlive && life.checkInLink && chance(0.03)) {
      if ((await submit(life.checkInLink)).statusCode === 200) witnessVisit(life, clock.now());
    } else if (
      isAlive &&
      life.warnedAt &&
      Math.floor((clock.now() - life.warnedAt) / DAY) === 29 &&
      chance(0.5)
    ) {
      seen.lastMinuteReturns++;
      await act(life, 'POST', '/activity');
    } else if (isAlive && chance(0.004)) {
      Object.assign(life, { isOn: chance(0.9), periodMonths: pick([6, 8, 12]) });
      await act(life, 'PUT', '/plan', {
        status: life.isOn ? 'active' : 'paused',
        periodMonths: life.periodMonths,
      });
    } else if (!isAlive && !closed.has(life.email) && chance(0.003)) {
      seen.closedMailboxes++;
      closed.add(life.email);
    }
    for (const heir of life.heirs) {
      await answerMail(life, heir);
      if (!isCalm && chance(life.warnedAt && !heir.isConfirmed ? 0.02 : 0.002)) await askEarly(heir);
      if (heir.daysAsking !== undefined && isMailUp() && ++heir.daysAsking === MOST_DAYS_ASKING)
        blame('lost request', heir);
    }
  }

  async function runTroubledJob(): Promise<void> {
    if (fate.chance(0.01)) mailDownUntil = clock.now() + fate.below(20) * DAY;
    if (fate.chance(0.01)) {
      seen.outages++;
      clock.advance(fate.below(40) * DAY);
    }
    if (fate.chance(0.015)) {
      await world.backUp();
      backup = structuredClone(lives);
    } else if (backup && fate.chance(0.006)) {
      // What happened after the backup is lost to the server, so the witness forgets it too.
      seen.restores++;
      lives = structuredClone(backup);
      lives.forEach(witnessRestore);
      // A server that was rebuilt in haste often cannot send mail at first.
      if (fate.chance(0.5)) mailDownUntil = clock.now() + fate.below(20) * DAY;
      await world.restore();
    }
    const { ctx, runJob } = world.server;
    await ctx.courier.idle();
    if (fate.chance(0.15)) {
      seen.crashes++;
      await world.runJobAndCrash(fate.below(20 + count));
    } else if (fate.chance(0.1)) {
      // Past the queue that keeps one process's runs apart, as a second process would be.
      await Promise.all([
        runJob(),
        ...ctx.features.flatMap(({ chores = {} }) => Object.values(chores).map((chore) => chore(ctx))),
      ]);
      await ctx.courier.idle();
    } else await runJob();
  }

  async function moveToSmtp(): Promise<void> {
    [...lives, ...(backup ?? [])].forEach(witnessNewMailer);
    mailer.transport = 'smtp';
    await world.server.runJob();
  }

  // As at any start. It is how the server knows later that its mailer has changed.
  await world.server.runJob();
  for (let index = 0; index < count; index++) {
    const { id, email } = await world.server.addOwner({ email: `owner${index}@example.com` });
    const life: Life = {
      ownerId: id,
      email,
      secondEmail: `second${index}@example.com`,
      periodMonths: pick([6, 8, 12]),
      isOn: true,
      lastActiveAt: 0,
      notBefore: 0,
      heirs: [],
    };
    lives.push(life);
    for (let left = 1 + below(2); left > 0; left--) {
      const person = {
        name: `Heir ${life.heirs.length}`,
        email: `heir${index}-${life.heirs.length}@example.com`,
      };
      // The invitation may arrive before the answer does.
      const heir: Heir = {
        ...person,
        id: '',
        waitDays: pick([null, 7, 14, 30]),
        isSlow: chance(0.15),
        isConfirmed: false,
        notBefore: 0,
        hasOpened: false,
        daysTrying: 0,
      };
      life.heirs.push(heir);
      heir.id = (await act(life, 'POST', '/contacts', person)).id;
      await act(life, 'PUT', `/contacts/${heir.id}/access`, { requestWaitDays: heir.waitDays });
    }
    if (chance(0.3)) await act(life, 'PUT', '/plan/second-address', { email: life.secondEmail });
    await act(life, 'PUT', '/plan', { status: 'active', periodMonths: life.periodMonths });
  }

  const lastDays = lives.map(() => fate.below(TROUBLED_DAYS * 1.5));
  const firstDayOfSmtp = fate.below(TROUBLED_DAYS);
  for (let day = 0; day < TROUBLED_DAYS + CALM_DAYS; day++) {
    isCalm = day >= TROUBLED_DAYS;
    clock.advance(DAY + (fate.below(13) - 6) * HOUR);
    if (day === firstDayOfSmtp) await moveToSmtp();
    await (isCalm ? world.server.runJob() : runTroubledJob());
    for (const [index, life] of lives.entries())
      await liveOneDay(life, !isCalm && day < (lastDays[index] ?? 0));
  }

  // Since the move to SMTP, every heir is invited until they confirm.
  for (const heir of lives.flatMap(({ isOn, heirs }) => (isOn ? heirs : [])))
    if (!heir.latestRelease) blame('lost release', heir);
  await world.server.close();
  return { faults, seen, fingerprint: allMail.digest('hex') };
}
