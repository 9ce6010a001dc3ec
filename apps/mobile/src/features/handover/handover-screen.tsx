import { getPlan, getSummaryLink, type PlanView, putPlan } from '@organizer/core/api/plan';
import { periods } from '@organizer/core/handover/plan';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { messageOf } from '../../data/http';
import { useHandoverChange, useRefreshHandover, useServerData } from '../../data/server-data';
import { api } from '../../data/session';
import { Button } from '../../ui/button';
import { Rows, Section } from '../../ui/card';
import { Segmented } from '../../ui/choices';
import { Screen } from '../../ui/screen';
import { Column } from '../../ui/stack';
import { Badge, Banner, ErrorNote } from '../../ui/status';
import { useLayout } from '../../ui/theme';
import { size } from '../../ui/tokens';
import { DangerButton } from '../shell/danger-button';
import { DownloadRow } from '../shell/download-row';
import { LinkRow } from '../shell/link-row';
import { LocalMailNotice } from '../shell/local-mail-notice';
import { ContactList } from './contact-list';
import { Loading } from './loading';
import { PlanSummary, statusBadges } from './plan-summary';
import { Readiness } from './readiness';
import { ReturnNotice } from './return-notice';

function describeSecondAddress({ secondAddress }: PlanView): string {
  if (!secondAddress) return 'Add a second address';
  const { email, isVerified } = secondAddress;
  return isVerified ? `Also at ${email}` : `${email} is not confirmed yet`;
}

function Plan({ plan }: { plan: PlanView }) {
  const { mutate, mutateAsync, isPending, error, variables, reset } = useHandoverChange(putPlan);
  useFocusEffect(reset);
  const { status, periodMonths } = variables?.body ?? {};
  const failure = error && <ErrorNote message={messageOf(error)} />;
  const isAtTop = status !== 'off' && !periodMonths;
  const { hasTwoPanes } = useLayout();
  const pane = hasTwoPanes && { flex: 1 };

  return (
    <Column gap={hasTwoPanes ? 'xl' : 'md'} style={hasTwoPanes && { flexDirection: 'row' }}>
      <Column style={pane}>
        <PlanSummary plan={plan}>
          {plan.status === 'warning' && (
            <Button label="I’m here, cancel release" busy={isPending} onPress={() => mutate({ body: {} })} />
          )}
          {!plan.deadline && (
            <Button
              label={plan.status === 'off' ? 'Turn handover on' : 'Resume handover'}
              busy={isPending && status === 'active'}
              onPress={() => mutate({ body: { status: 'active' } })}
            />
          )}
        </PlanSummary>
        {isAtTop && failure}
        <LocalMailNotice />
        <Readiness plan={plan} />
      </Column>
      <Column style={pane}>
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
        {periodMonths && failure}
        <Rows>
          <LinkRow
            icon="bell"
            to="/warnings"
            title="Where we warn you"
            detail={describeSecondAddress(plan)}
          />
          <LinkRow icon="play" to="/rehearsal" title="Rehearsal" detail="See it as your contact would" />
          <LinkRow
            icon="history"
            to="/history"
            title="History"
            detail="What was sent, opened and downloaded"
          />
          <DownloadRow
            icon="print"
            title="Summary for your safe"
            detail="Everything you own, as a PDF"
            fileName="Summary.pdf"
            getLink={() => api(getSummaryLink)}
          />
        </Rows>
        {plan.deadline && (
          <Button
            variant="outline"
            icon="pause"
            label="Pause handover"
            onPress={() => router.push('/pause')}
          />
        )}
        {plan.status !== 'off' && (
          <DangerButton
            label="Turn handover off"
            title="Turn the handover off?"
            text="Your contacts and choices are kept. Nobody receives anything until you turn it on again."
            confirmLabel="Turn it off"
            action={() => mutateAsync({ body: { status: 'off' } })}
          />
        )}
      </Column>
    </Column>
  );
}

export function HandoverScreen() {
  const query = useServerData(getPlan);
  const refresh = useRefreshHandover();
  useFocusEffect(useCallback(() => void refresh(), [refresh]));
  const plan = query.data;
  const { hasTwoPanes } = useLayout();

  return (
    <Screen
      title="Handover"
      width={hasTwoPanes ? 2 * size.form : size.form}
      action={plan && <Badge {...statusBadges[plan.status]} />}
    >
      {plan && query.failureReason && (
        <Banner
          icon="offline"
          tone="warn"
          lead="The server can’t be reached."
          text="This is how things last stood. Your visit counts only once you are connected."
        />
      )}
      <ReturnNotice />
      {plan ? <Plan plan={plan} /> : <Loading query={query} />}
    </Screen>
  );
}
