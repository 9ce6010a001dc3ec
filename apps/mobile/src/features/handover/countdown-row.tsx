import type { PlanView } from '@organizer/core/api/plan';
import { isUnderWay } from '@organizer/core/handover/plan';
import { countOf } from '@organizer/core/text/count';
import { router } from 'expo-router';
import { IconTile } from '../../ui/icon';
import { Row } from '../../ui/row';
import { dateOfInstant } from '../shell/formats';

export function countdownOf({ status, daysLeft }: PlanView): string {
  if (status === 'released') return 'Your handover was released';
  if (daysLeft === null) return `Handover is ${status}`;
  return daysLeft === 0 ? 'Handover is due' : `Handover in ${countOf(daysLeft, 'day')}`;
}

export function CountdownRow({ plan }: { plan: PlanView }) {
  const isUrgent = isUnderWay(plan.status);
  return (
    <Row
      leading={<IconTile name="handover" tone={isUrgent ? 'warn' : 'accent'} />}
      title={countdownOf(plan)}
      detail={`Last seen ${dateOfInstant(plan.lastActiveAt)}`}
      onPress={() => router.navigate('/handover')}
    />
  );
}
