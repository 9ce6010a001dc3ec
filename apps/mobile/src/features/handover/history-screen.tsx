import { getHistory, type HandoverEvent } from '@organizer/core/api/plan';
import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from '../../data/session';
import { Button } from '../../ui/button';
import { Rows } from '../../ui/card';
import { Icon, type IconName } from '../../ui/icon';
import { EmptyState } from '../../ui/placeholders';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { timeOfInstant } from '../shell/formats';
import { Loading } from './loading';

const icons: Record<HandoverEvent['type'], IconName> = {
  sent: 'mail',
  bounced: 'alert',
  answered: 'confirmed',
  opened: 'preview',
  downloaded: 'download',
  revoked: 'lock',
};

export function HistoryScreen() {
  const query = useInfiniteQuery({
    queryKey: [getHistory.url],
    gcTime: 0,
    initialPageParam: '',
    queryFn: ({ pageParam: before }) => api(getHistory, { querystring: before ? { before } : {} }),
    getNextPageParam: ({ events, more }) => (more ? events.at(-1)?.id : undefined),
  });
  const events = query.data?.pages.flatMap(({ events }) => events);
  return (
    <Screen title="History" back="/handover">
      {!events && <Loading query={query} />}
      {events?.length === 0 && (
        <EmptyState
          icon="history"
          title="Nothing has happened yet"
          text="Every e-mail about your handover will be listed here, with all that your contacts open."
        />
      )}
      <Rows>
        {events?.map(({ id, at, type, title, detail }) => (
          <Row
            key={id}
            leading={<Icon name={icons[type]} color={type === 'bounced' ? 'warn' : 'muted'} />}
            title={title}
            detail={[detail, timeOfInstant(at)].filter(Boolean).join('\n')}
          />
        ))}
      </Rows>
      {query.hasNextPage && (
        <Button
          variant="outline"
          label="Show older"
          busy={query.isFetching}
          busyLabel="One moment…"
          onPress={query.fetchNextPage}
        />
      )}
    </Screen>
  );
}
