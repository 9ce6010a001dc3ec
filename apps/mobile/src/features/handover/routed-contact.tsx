import { type ContactView, listContacts } from '@organizer/core/api/contacts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useServerData } from '../../data/server-data';
import { Screen } from '../../ui/screen';
import { Missing } from '../shell/missing';
import { Loading } from './loading';

interface Props {
  children(contact: ContactView): ReactElement;
  whenGone?: ReactElement;
}

/** Finds the contact that the address names, and stands in for the screen until then. */
export function RoutedContact({ children, whenGone = <Missing /> }: Props) {
  const { id } = useLocalSearchParams();
  const query = useServerData(listContacts);
  const contact = query.data?.contacts.find((contact) => contact.id === id);
  if (contact) return children(contact);
  if (query.data && !query.isFetching) return whenGone;
  return (
    <Screen title="Trusted contact" back="/handover">
      <Loading query={query} />
    </Screen>
  );
}
