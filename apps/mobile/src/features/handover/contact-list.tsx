import { type ContactView, listContacts } from '@organizer/core/api/contacts';
import { fixedAt } from '@organizer/core/handover/disclosure';
import { limits } from '@organizer/core/limits';
import { countOf } from '@organizer/core/text/count';
import { router } from 'expo-router';
import { useServerData } from '../../data/server-data';
import { useSnapshot } from '../../data/use-vault';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Rows, Section } from '../../ui/card';
import { Row } from '../../ui/row';
import type { Status } from '../../ui/status';
import { Loading } from './loading';

export function standingOf({ verifiedAt, doubt }: ContactView): Status {
  if (doubt)
    return { icon: 'alert', tone: 'warn', text: doubt === 'declined' ? 'Declined' : 'No answer this year' };
  return verifiedAt
    ? { icon: 'confirmed', tone: 'accent', text: 'Confirmed' }
    : { icon: 'waiting', tone: 'warn', text: 'Not confirmed yet' };
}

export function ContactList() {
  const { register } = useSnapshot();
  const query = useServerData(listContacts);
  if (!query.data) return <Loading query={query} />;
  const { contacts } = query.data;

  function detailOf({ relationship, disclosure }: ContactView): string {
    const { assetIds, documentIds } = fixedAt(disclosure, register);
    return [relationship, `${countOf(assetIds.length, 'item')}, ${countOf(documentIds.length, 'document')}`]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Section
      title="Trusted contacts"
      aside={
        contacts.length < limits.contacts && (
          <Button variant="text" label="Add contact" onPress={() => router.push('/contact/new')} />
        )
      }
    >
      <Rows>
        {contacts.length === 0 && (
          <Row title="Nobody yet" detail="Name someone who should know what you own." />
        )}
        {contacts.map((contact) => (
          <Row
            key={contact.id}
            title={contact.name}
            detail={detailOf(contact)}
            leading={<Avatar name={contact.name} />}
            note={standingOf(contact)}
            onPress={() => router.push(`/contact/${contact.id}`)}
          />
        ))}
      </Rows>
    </Section>
  );
}
