import { reportCrash } from '@organizer/core/api/crashes';
import { crashOf } from '@organizer/core/text/crash';
import { api, session } from './session';

export function sendCrash(error: unknown): void {
  if (session.get().status === 'signed-in') api(reportCrash, { body: crashOf(error) }).catch(() => {});
}
