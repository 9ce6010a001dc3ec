import { getPlan, type PlanView, putPlan } from '@organizer/core/api/plan';
import { periods } from '@organizer/core/handover/plan';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { messageOf } from '../../data/http';
import { useHandoverChange, useRefreshHandover, useServerData } from '../../data/server-data';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { Segmented } from '../../ui/choices';
import { Screen } from '../../ui/screen';
import { Badge, Banner, ErrorNote } from '../../ui/status';
import { LocalMailNotice } from '../shell/local-mail-notice';
import { ContactList } from './contact-list';
import { Loading } from './loading';
import { PlanSummary, statusBadges } from './plan-summary';
import { ReturnNotice } from './return-notice';

function PlanControls({ plan }: { plan: PlanView }) {
  const { mutate, isPending, error, variables, reset } = useHandoverChange(putPlan);
  const setStatus = (status: 'active' | 'paused' | 'off') => mutate({ body: { status } });
  useFocusEffect(reset);
  const isTurningOn = variables?.body.status === 'active';
  const failure = error && <ErrorNote message={messageOf(error)} />;

  return (
    <>
      {plan.status === 'warning' && (
        <Button label="I’m here, cancel release" busy={isPending} onPress={() => mutate({ body: {} })} />
      )}
      {!plan.deadline && (
        <Button
          label={plan.status === 'off' ? 'Turn handover on' : 'Resume handover'}
          busy={isPending && isTurningOn}
          onPress={() => setStatus('active')}
        />
      )}
      {isTurningOn && failure}
      <ContactList />
      <Section title="Time away before handover">
        <Segmented
          label="Time away before handover"
          options={periods}
          nameOf={(months) => `${months} months`}
          value={plan.periodMonths}
          onChange={(periodMonths) => mutate({ body: { periodMonths } })}
        />
      </Section>
      {!isTurningOn && failure}
      {plan.deadline && (
        <Button variant="outline" icon="pause" label="Pause handover" onPress={() => setStatus('paused')} />
      )}
      {plan.status !== 'off' && (
        <Button variant="text" label="Turn handover off" onPress={() => setStatus('off')} />
      )}
    </>
  );
}

export function HandoverScreen() {
  const query = useServerData(getPlan);
  const refresh = useRefreshHandover();
  useFocusEffect(useCallback(() => void refresh(), [refresh]));
  const plan = query.data;

  return (
    <Screen title="Handover" action={plan && <Badge {...statusBadges[plan.status]} />}>
      {plan && query.failureReason && (
        <Banner
          icon="offline"
          tone="warn"
          lead="The server can’t be reached."
          text="This is how things last stood. Your visit counts only once you are connected."
        />
      )}
      <ReturnNotice />
      {plan ? <PlanSummary plan={plan} /> : <Loading query={query} />}
      {plan && <PlanControls plan={plan} />}
      <LocalMailNotice />
    </Screen>
  );
}
