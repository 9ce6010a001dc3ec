import { DAY, HOUR } from '@organizer/core/dates/instant';
import { startSession } from '../../../apps/server/src/auth/sessions';
import { type Message, NoSuchMailbox } from '../../../apps/server/src/platform/mail/mailer';
import { pathIn } from '../../../apps/server/src/testing/household';
import { codeIn } from '../../support/client';
import { faultOfRelease, type Heir, type Life, witnessVisit } from './witness';
import { startWorld } from './world';

const TROUBLED_DAYS = 730;
/** Long enough for the longest period, its notice and every hold. */
const CALM_DAYS = 450;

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

/** Lives on one troubled server. In the end every owner is gone, and every heir must have opened their package. */
export async function simulate(seed: number, count: number) {
  const { below, chance, pick } = seeded(seed);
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
  };
  const latestMail = new Map<string, Message>();
  const closed = new Set<string>();
  let lives: Life[] = [];
  let backup: Life[] | undefined;
  let [restoredAt, mailDownUntil, isCalm] = [0, 0, false];

  function witness(message: Message, isDelivered: boolean): void {
    const [, index, heirIndex] = /(\d+)(?:-(\d))?@/.exec(message.to) ?? [];
    const life = lives[Number(index)];
    const heir = life?.heirs[Number(heirIndex)];
    if (isDelivered) latestMail.set(message.to, message);
    if (life && /^Please sign in/.test(message.subject)) life.warnedAt ??= clock.now();
    if (life && isDelivered && message.text.includes('/check-in/')) life.checkInLink = pathIn(message);
    const asker = life?.heirs[Number(/^Heir (\d) has asked/.exec(message.subject)?.[1])];
    if (asker) asker.requestToldAt ??= clock.now();
    if (heir && /has named you/.test(message.subject)) heir.invitation = pathIn(message);
    if (!life || !heir || !/share something/.test(message.subject)) return;
    const fault = faultOfRelease(life, heir, pathIn(message), clock.now(), restoredAt);
    if (fault) faults.push(`${fault}: seed ${seed}, ${message.to}`);
    if (heir.links.length === 0) seen.releases++;
    heir.links.push(pathIn(message));
    heir.latestRelease = message.text;
  }

  mailer.send = async (message) => {
    if (!isCalm && (clock.now() < mailDownUntil || chance(0.05))) throw new Error('Try later');
    witness(message, !closed.has(message.to));
    if (closed.has(message.to)) throw new NoSuchMailbox();
  };

  async function act(life: Life, method: 'POST' | 'PUT', url: string, body?: object) {
    const { ctx, call } = world.server;
    const { accessToken } = await startSession(ctx, ctx.db, life.ownerId, 'A test');
    const response = await call(method, url, body, { authorization: `Bearer ${accessToken}` });
    if (response.statusCode !== 200) throw new Error(`${url}: ${response.body}`);
    witnessVisit(life, clock.now());
    await ctx.courier.idle();
    return response.json();
  }

  async function answerMail(heir: Heir): Promise<void> {
    const { submit } = world.server;
    if (!heir.isConfirmed && heir.invitation && chance(0.2))
      heir.isConfirmed = (await submit(heir.invitation)).statusCode === 200;
    const text = heir.latestRelease;
    if (text && !heir.hasOpened && (isCalm || chance(0.1)))
      heir.hasOpened = (await submit(pathIn({ text }), { code: codeIn({ text }) })).statusCode === 303;
  }

  async function askEarly({ email }: Heir): Promise<void> {
    await world.server.submit('/ask', { email });
    await world.server.ctx.courier.idle();
    const answer = await world.server.submit('/ask/code', { email, code: codeIn(latestMail.get(email)) });
    if (answer.statusCode === 200) seen.earlyRequests++;
  }

  async function liveOneDay(life: Life, isAlive: boolean): Promise<void> {
    if (isAlive && life.checkInLink && chance(0.03)) {
      if ((await world.server.submit(life.checkInLink)).statusCode === 200) witnessVisit(life, clock.now());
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
      await answerMail(heir);
      if (!isCalm && chance(0.002)) await askEarly(heir);
    }
    await world.server.ctx.courier.idle();
  }

  async function runTroubledJob(): Promise<void> {
    if (chance(0.01)) mailDownUntil = clock.now() + below(20) * DAY;
    if (chance(0.01)) {
      seen.outages++;
      clock.advance(below(40) * DAY);
    }
    if (chance(0.015)) {
      await world.backUp();
      backup = structuredClone(lives);
    } else if (backup && chance(0.006)) {
      // What happened after the backup is lost to the server, so the witness forgets it too.
      seen.restores++;
      [lives, restoredAt] = [structuredClone(backup), clock.now()];
      await world.restore();
    }
    const { ctx, runJob } = world.server;
    await ctx.courier.idle();
    if (chance(0.15)) {
      seen.crashes++;
      await world.runJobAndCrash(below(20 + count));
    } else if (chance(0.1)) {
      // Past the queue that keeps one process's runs apart, as a second process would be.
      await Promise.all([
        runJob(),
        ...ctx.features.flatMap(({ chores = {} }) => Object.values(chores).map((chore) => chore(ctx))),
      ]);
      await ctx.courier.idle();
    } else await runJob();
  }

  for (let index = 0; index < count; index++) {
    const { id, email } = await world.server.addOwner({ email: `owner${index}@example.com` });
    const life: Life = {
      ownerId: id,
      email,
      periodMonths: pick([6, 8, 12]),
      isOn: true,
      lastActiveAt: 0,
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
        isConfirmed: false,
        links: [],
        hasOpened: false,
      };
      life.heirs.push(heir);
      heir.id = (await act(life, 'POST', '/contacts', person)).id;
      await act(life, 'PUT', `/contacts/${heir.id}/access`, { requestWaitDays: heir.waitDays });
    }
    await act(life, 'PUT', '/plan', { status: 'active', periodMonths: life.periodMonths });
  }

  const lastDays = lives.map(() => below(TROUBLED_DAYS * 1.5));
  for (let day = 0; day < TROUBLED_DAYS + CALM_DAYS; day++) {
    isCalm = day >= TROUBLED_DAYS;
    clock.advance(DAY + (below(13) - 6) * HOUR);
    await (isCalm ? world.server.runJob() : runTroubledJob());
    for (const [index, life] of lives.entries())
      await liveOneDay(life, !isCalm && day < (lastDays[index] ?? 0));
  }

  for (const { isOn, heirs } of lives) {
    for (const heir of heirs.filter(({ isConfirmed, hasOpened }) => isOn && isConfirmed && !hasOpened)) {
      // An heir who slept through every reminder was still served.
      if (heir.links.length < 2) faults.push(`lost release: seed ${seed}, ${heir.email}`);
    }
  }
  await world.server.close();
  return { faults, seen };
}
