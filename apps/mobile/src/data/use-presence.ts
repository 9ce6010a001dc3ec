import { getPlan, type PlanView, postActivity } from '@organizer/core/api/plan';
import { MINUTE } from '@organizer/core/dates/instant';
import { isUnderWay } from '@organizer/core/handover/plan';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { onKeyPress } from '../platform/key-presses';
import { useRefreshHandover } from './server-data';
import { api } from './session';

/**
 * Tells the server that the owner is here, after a real touch or key press only: a tab left open would
 * otherwise hold off the handover for ever. Gives back what to call on a touch.
 */
export function usePresence(): () => void {
  const queries = useQueryClient();
  const refreshHandover = useRefreshHandover();
  const last = useRef({ at: 0, isSending: false }).current;

  const report = useCallback(() => {
    const plan = queries.getQueryData<PlanView>([getPlan.url]);
    const isDue = (plan && isUnderWay(plan.status)) || Math.abs(Date.now() - last.at) > MINUTE;
    if (!isDue || last.isSending) return;
    last.isSending = true;
    api(postActivity)
      .then((answer) => {
        last.at = Date.now();
        return JSON.stringify(answer) === JSON.stringify(plan) ? undefined : refreshHandover();
      })
      // Offline: the next touch tries again.
      .catch(() => {})
      .finally(() => {
        last.isSending = false;
      });
  }, [queries, refreshHandover, last]);

  useEffect(() => onKeyPress(report), [report]);
  return report;
}
