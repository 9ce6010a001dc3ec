import { type ContactView, listContacts } from '@organizer/core/api/contacts';
import type { PlanView } from '@organizer/core/api/plan';
import { fixedAt } from '@organizer/core/handover/disclosure';
import { router } from 'expo-router';
import { useServerData } from '../../data/server-data';
import { useSnapshot } from '../../data/use-vault';
import { Rows, Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { standingOf } from './contact-list';

export function Readiness({ plan }: { plan: PlanView }) {
  const { register } = useSnapshot();
  const contacts = useServerData(listContacts).data?.contacts ?? [];
  if (contacts.length === 0) return null;

  /** Done once it holds for every contact. Until then it leads to the first for whom it does not. */
  function forEveryone(
    done: string,
    toDo: (name: string) => string,
    holds: (contact: ContactView) => boolean,
  ) {
    const lacking = contacts.find((contact) => !holds(contact));
    return lacking ? { title: toDo(lacking.name), path: `/contact/${lacking.id}` } : { title: done };
  }
  const checks: { title: string; path?: string; isUrgent?: boolean }[] = [
    ...contacts.map((contact) => {
      const { text, tone } = standingOf(contact);
      return {
        title: `${contact.name}: ${text.toLowerCase()}`,
        ...(tone === 'warn' && { path: `/contact/${contact.id}/details`, isUrgent: true }),
      };
    }),
    forEveryone(
      'Each contact has items',
      (name) => `Choose items for ${name}`,
      ({ disclosure }) => {
        const { assetIds, documentIds } = fixedAt(disclosure, register);
        return assetIds.length + documentIds.length > 0;
      },
    ),
    forEveryone(
      'Each contact has a message',
      (name) => `Write a message for ${name}`,
      ({ disclosure }) => disclosure.message !== '',
    ),
    plan.rehearsedAt ? { title: 'You have rehearsed it' } : { title: 'Rehearse it once', path: '/rehearsal' },
  ].sort((a, b) => Number('path' in b) - Number('path' in a));

  return (
    <Section
      title="Readiness"
      aside={`${checks.filter(({ path }) => !path).length} of ${checks.length} done`}
    >
      <Rows>
        {checks.map(({ title, path, isUrgent }) => (
          <Row
            key={title + path}
            title={title}
            leading={
              <Icon
                name={isUrgent ? 'alert' : path ? 'open' : 'confirmed'}
                color={isUrgent ? 'warn' : path ? 'muted' : 'accent'}
              />
            }
            onPress={path ? () => router.push(path) : undefined}
          />
        ))}
      </Rows>
    </Section>
  );
}
