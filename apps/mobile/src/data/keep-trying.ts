import { MINUTE, SECOND } from '@organizer/core/dates/instant';

export interface Task {
  /** Runs the work now, or again as soon as the current run ends. Resolves after that run, however it went. */
  run(): Promise<void>;
  stop(): void;
}

/** Runs `work` once a minute and when asked, one run at a time, and sooner after a failure, backing off. */
export function keepTrying(work: () => Promise<void>): Task {
  let [failures, isStopped] = [0, false];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = Promise.resolve();
  let waiting: Promise<void> | null = null;

  async function attempt(): Promise<void> {
    waiting = null;
    clearTimeout(timer);
    if (isStopped) return;
    failures = await work().then(
      () => 0,
      () => failures + 1,
    );
    if (!isStopped) timer = setTimeout(run, failures > 0 ? Math.min(MINUTE, SECOND * 2 ** failures) : MINUTE);
  }

  function run(): Promise<void> {
    waiting ??= running.then(attempt);
    running = waiting;
    return waiting;
  }

  return {
    run,
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
