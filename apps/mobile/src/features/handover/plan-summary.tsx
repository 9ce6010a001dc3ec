import type { PlanView } from '@organizer/core/api/plan';
import { NOTICE_DAYS } from '@organizer/core/handover/plan';
import { Card, Rows } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Row } from '../../ui/row';
import type { Status } from '../../ui/status';
import { Text } from '../../ui/text';
import { dateOfInstant } from '../shell/formats';
import { countdownOf } from './countdown-row';

export const statusBadges: Record<PlanView['status'], Status> = {
  off: { icon: 'mixed', text: 'Off' },
  paused: { icon: 'pause', text: 'Paused' },
  active: { icon: 'shield', tone: 'accent', text: 'Active' },
  warning: { icon: 'warning', tone: 'warn', text: 'Warning' },
  released: { icon: 'send', tone: 'warn', text: 'Released' },
};

function wordsFor(plan: PlanView): [heading: string, text: string] {
  const countdown = countdownOf(plan);
  switch (plan.status) {
    case 'active':
      return [countdown, `Only if you stay away. Using the app restarts the ${plan.periodMonths} months.`];
    case 'warning':
      return [
        countdown,
        `Your last visit was on ${dateOfInstant(plan.lastActiveAt)}. Nothing has been shared yet.`,
      ];
    case 'released':
      return [countdown, 'Your confirmed contacts were sent what you chose.'];
    default:
      return [
        countdown,
        'While it is on, a long silence from you sends the people you trust exactly what you chose for them.',
      ];
  }
}

export function PlanSummary({ plan }: { plan: PlanView }) {
  const [heading, text] = wordsFor(plan);
  const isCalm = plan.status === 'active';
  const step = (title: string, detail: string, icon: 'check' | 'mail' | 'send', at: string | null) =>
    at && (
      <Row
        leading={<IconTile name={icon} tone={icon === 'check' ? 'accent' : 'neutral'} />}
        title={title}
        detail={detail}
        trailing={<Text variant="label">{dateOfInstant(at)}</Text>}
      />
    );

  return (
    <>
      <Card fill={isCalm ? 'hero' : plan.deadline ? 'warnSoft' : 'sunken'}>
        <Text variant="heading" color={isCalm ? 'onHero' : 'text'}>
          {heading}
        </Text>
        <Text variant="secondary" color={isCalm ? 'onHeroMuted' : 'text'}>
          {text}
        </Text>
      </Card>
      {plan.deadline && (
        <Rows>
          {step('Last seen', 'You used the app', 'check', plan.lastActiveAt)}
          {step('Warning', `${NOTICE_DAYS} days ahead, by e-mail`, 'mail', plan.warningAt)}
          {step('Release', 'Only what you chose', 'send', plan.releaseAt)}
        </Rows>
      )}
    </>
  );
}
