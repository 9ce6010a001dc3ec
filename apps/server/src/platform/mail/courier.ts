import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Context } from '../context';
import { attemptMail } from './attempt';

/** Carries mail from the outbox to the mailer. */
export interface Courier {
  /** Tries all mail that is due, and resolves when that is done. */
  deliver(): Promise<void>;
  /** The same, with nobody waiting. */
  wake(): void;
  /** Resolves when the mail in hand has been tried. Starts nothing. */
  idle(): Promise<unknown>;
  /** Finishes the mail in hand, and leaves the rest for the next start. */
  stop(): Promise<void>;
}

const BATCH = 100;

export function createCourier(context: () => Context): Courier {
  let stopped = false;

  async function drain(urgent: 0 | 1): Promise<void> {
    const ctx = context();
    // Fixed for the round, so that mail which fails during it waits for the next.
    const now = ctx.clock.now();
    for (let after = ''; !stopped; ) {
      const due = await ctx.db
        .selectFrom('outbox')
        .select('id')
        .where('state', '=', 'queued')
        .where('urgent', '=', urgent)
        .where('id', '>', after)
        .where('due_at', '<=', now)
        .orderBy('id')
        .limit(BATCH)
        .execute();
      if (due.length === 0) return;
      for (const { id } of due) {
        if (!stopped) await attemptMail(ctx, id);
        after = id;
        await yieldToRequests();
      }
    }
  }

  /** One round at a time, and at most one more waiting behind it. */
  function lane(urgent: 0 | 1): () => Promise<void> {
    let running: Promise<unknown> = Promise.resolve();
    let waiting: Promise<void> | null = null;
    return () => {
      waiting ??= running.then(() => {
        waiting = null;
        return drain(urgent);
      });
      running = waiting.catch(() => {});
      return waiting;
    };
  }

  // Two lanes, so that a sign-in code never waits behind a thousand releases.
  const lanes = [lane(1), lane(0)];
  let latest: Promise<unknown> = Promise.resolve();
  const deliver = async () => {
    const rounds = lanes.map((round) => round());
    latest = Promise.allSettled(rounds);
    await Promise.all(rounds);
  };

  return {
    deliver,
    wake: () => void deliver().catch((error) => context().report(error, 'delivering mail')),
    idle: () => latest,
    async stop() {
      stopped = true;
      await latest;
    },
  };
}
