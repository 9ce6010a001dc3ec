import { listContacts } from '@organizer/core/api/contacts';
import type { PlanView } from '@organizer/core/api/plan';
import { isUnderWay, NOTICE_DAYS } from '@organizer/core/handover/plan';
import { countOf } from '@organizer/core/text/count';
import type { ReactNode } from 'react';
import { useServerData } from '../../data/server-data';
import { Card } from '../../ui/card';
import { Banner, type Status } from '../../ui/status';
import { Text } from '../../ui/text';
import { type Stage, Timeline } from '../../ui/timeline';
import { date, dateOfInstant } from '../shell/formats';
import { countdownOf } from './countdown-row';

export const statusBadges: Record<PlanView['status'], Status> = {
  off: { icon: 'mixed', text: 'Off' },
  paused: { icon: 'pause', text: 'Paused' },
  active: { icon: 'shield', tone: 'accent', text: 'Active' },
  warning: { icon: 'warning', tone: 'warn', text: 'Warning' },
  released: { icon: 'send', tone: 'warn', text: 'Released' },
};

function explanationOf({ status, periodMonths, lastActiveAt, pausedUntil }: PlanView): string {
  switch (status) {
    case 'active':
      return `Each visit restarts the ${periodMonths} months.`;
    case 'warning':
      return `Your last visit was on ${dateOfInstant(lastActiveAt)}. It is not too late to stop it.`;
    case 'released':
      return 'Your confirmed contacts were sent what you chose.';
    case 'paused':
      return `Your contacts receive nothing until ${pausedUntil ? `it starts again on ${date(pausedUntil)}` : 'you resume it'}. We will remind you every three months.`;
    case 'off':
      return 'While it is on, a long silence from you sends the people you trust exactly what you chose for them.';
  }
}

function stagesOf({ status, lastActiveAt, warningAt, reminders, releaseAt }: PlanView): Stage[] {
  const toCome = reminders.filter(({ isPast }) => !isPast);
  const stages = [
    { title: 'Last seen', detail: 'You used the app', at: lastActiveAt, icon: 'check', isDone: true },
    {
      title: 'Warning',
      detail: `${NOTICE_DAYS} days ahead, by e-mail`,
      at: warningAt,
      icon: 'mail',
      isDone: isUnderWay(status),
    },
    {
      title: 'Reminders',
      detail: toCome.length > 0 ? `${countOf(toCome.length, 'more e-mail')} to you` : 'No more to come',
      at: (toCome[0] ?? reminders.at(-1))?.at,
      icon: 'bell',
      isDone: toCome.length === 0,
    },
    {
      title: 'Release',
      detail: 'Only what you chose',
      at: releaseAt,
      icon: 'send',
      isDone: status === 'released',
    },
  ] as const;
  const current = status === 'warning' ? stages.findIndex(({ isDone }) => !isDone) : -1;
  return stages.map(({ at, ...stage }, index) => ({
    ...stage,
    isCurrent: index === current,
    when: at ? dateOfInstant(at) : '',
  }));
}

export function PlanSummary({ plan, children }: { plan: PlanView; children: ReactNode }) {
  const isCalm = plan.status === 'active';
  const contacts = useServerData(listContacts).data?.contacts;
  const isUnshared =
    plan.deadline &&
    plan.status !== 'released' &&
    !plan.returnedFrom &&
    contacts?.every(({ grant }) => !grant);
  return (
    <>
      <Card fill={isCalm ? 'hero' : plan.deadline ? 'warnSoft' : 'sunken'}>
        <Text variant="heading" color={isCalm ? 'onHero' : 'text'}>
          {countdownOf(plan)}
        </Text>
        <Text variant="secondary" color={isCalm ? 'onHeroMuted' : 'text'}>
          {`${isUnshared ? 'Your contacts can see nothing yet. ' : ''}${explanationOf(plan)}`}
        </Text>
        {children}
      </Card>
      {plan.deadline && contacts?.every(({ verifiedAt }) => !verifiedAt) && (
        <Banner
          icon="warning"
          tone="warn"
          lead="Nobody would receive it."
          text="A handover needs a contact who has confirmed their address."
        />
      )}
      {plan.deadline && <Timeline stages={stagesOf(plan)} tone={isCalm ? 'accent' : 'warn'} />}
    </>
  );
}
