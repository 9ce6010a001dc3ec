import type { CalendarDate } from '@organizer/core/dates/calendar-date';
import type { Asset } from '@organizer/core/register/asset';
import { countOf } from '@organizer/core/text/count';
import { router } from 'expo-router';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/placeholders';
import { Banner } from '../../ui/status';
import { Text } from '../../ui/text';
import { date } from '../shell/formats';

export const FirstAsset = () => (
  <EmptyState
    icon="assets"
    title="Add your first asset"
    text="Begin with something simple, such as your main account."
    action={
      <>
        <Button icon="add" label="Add an asset" onPress={() => router.push('/asset/new')} />
        <Button variant="text" label="Import a spreadsheet" onPress={() => router.push('/import')} />
      </>
    }
  />
);

export const RatesDate = ({ day }: { day?: CalendarDate }) =>
  day && <Text variant="caption" color="muted">{`Rates from ${date(day)}`}</Text>;

export function NoRateNotice({ assets }: { assets: Asset[] }) {
  if (assets.length === 0) return null;
  const currencies = [...new Set(assets.map(({ current }) => current?.currency))].join(', ');
  return (
    <Banner
      icon="warning"
      tone="warn"
      lead={`${countOf(assets.length, 'item')} left out of the totals.`}
      text={`There is no exchange rate between ${currencies} and your base currency.`}
      action={<Button variant="text" label="Enter a rate" onPress={() => router.push('/rates')} />}
    />
  );
}
