import { type ChildProcess, fork } from 'node:child_process';
import { SECOND } from '@organizer/core/dates/instant';
import type { Answer, Problem, Tasks } from './worker/protocol';

const IDLE_LIMIT = 30 * SECOND;

// The bundle holds the reader as a file of its own. From source it needs the same loader as the server.
const [entry, execArgv] = import.meta.url.endsWith('.ts')
  ? ['./worker/reader.ts', ['--import', 'tsx']]
  : ['./reader.js', []];

export class CannotRead extends Error {
  constructor(readonly problem: Problem) {
    super(problem);
  }
}

/** Starts the reader when it is needed, and ends it when it is idle or takes too long. Ask one thing at a time. */
export function createReader(taskLimit: number) {
  let child: ChildProcess | undefined;
  let timer: NodeJS.Timeout | undefined;

  function stop(): void {
    clearTimeout(timer);
    child?.kill('SIGKILL');
    child = undefined;
  }

  function stopAfter(delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(stop, delay).unref();
  }

  async function ask<Name extends keyof Tasks>(
    task: Name,
    ...input: Parameters<Tasks[Name]>
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    // Its output is dropped, as a parser's complaints can quote the file.
    if (task === 'open' && !child?.connected)
      child = fork(new URL(entry, import.meta.url), {
        execArgv,
        env: {},
        stdio: 'ignore',
        serialization: 'advanced',
      });
    const reader = child;
    if (!reader?.connected) throw new CannotRead('unreadable');
    stopAfter(taskLimit);
    const answer = await new Promise<Answer>((answered) => {
      const died = () => answered({ problem: 'unreadable' });
      reader
        .removeAllListeners('exit')
        .removeAllListeners('error')
        .once('exit', died)
        .on('error', died)
        .once('message', answered);
      reader.send({ task, input });
    });
    stopAfter(IDLE_LIMIT);
    if ('problem' in answer) throw new CannotRead(answer.problem);
    return answer.output as never;
  }

  return { ask, stop, isRunning: () => Boolean(child?.connected) };
}

export type Reader = ReturnType<typeof createReader>;
