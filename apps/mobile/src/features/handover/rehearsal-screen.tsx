import { listContacts, rehearse } from '@organizer/core/api/contacts';
import { router } from 'expo-router';
import { messageOf } from '../../data/http';
import { useHandoverChange, useServerData } from '../../data/server-data';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Rows } from '../../ui/card';
import { EmptyState } from '../../ui/placeholders';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Banner, ErrorNote } from '../../ui/status';
import { Text } from '../../ui/text';
import { LocalMailNotice } from '../shell/local-mail-notice';
import { Loading } from './loading';

export function RehearsalScreen() {
  const query = useServerData(listContacts);
  const { mutate, isPending, isSuccess, error, variables } = useHandoverChange(rehearse);
  const contacts = query.data?.contacts;
  return (
    <Screen title="Rehearsal" back="/handover">
      <Text color="muted">
        We send you the three e-mails that your contact would get. The last one opens their real page. Your
        contact hears nothing, and your plan stays as it is.
      </Text>
      {!contacts && <Loading query={query} />}
      {contacts?.length === 0 && (
        <EmptyState
          icon="handover"
          title="Name a contact first"
          text="A rehearsal shows what one person would receive."
          action={<Button label="Add contact" onPress={() => router.push('/contact/new')} />}
        />
      )}
      <Rows>
        {contacts?.map(({ id, name }) => (
          <Row
            key={id}
            leading={<Avatar name={name} />}
            title={`As ${name}`}
            trailing={
              <Button
                compact
                variant="soft"
                label="Send to me"
                busy={isPending && variables?.params.id === id}
                busyLabel="Sending…"
                onPress={() => mutate({ params: { id } })}
              />
            }
          />
        ))}
      </Rows>
      {isSuccess && (
        <Banner
          icon="mail"
          tone="accent"
          lead="They are on their way."
          text="Look for three e-mails whose subjects begin with “Rehearsal”."
        />
      )}
      {error && <ErrorNote message={messageOf(error)} />}
      <LocalMailNotice />
    </Screen>
  );
}
