import { listContacts } from '@organizer/core/api/contacts';
import { getPlan } from '@organizer/core/api/plan';
import { router } from 'expo-router';
import { useDeviceSetting } from '../../data/device-settings';
import { useServerData } from '../../data/server-data';
import { useSnapshot } from '../../data/use-vault';
import { Button } from '../../ui/button';
import { Rows, Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

/** From the first asset to a working handover. It leaves once every step is done. */
export function Guide() {
  const { assets, documents } = useSnapshot().register;
  const [isDismissed, setDismissed] = useDeviceSetting('guide-dismissed');
  const plan = useServerData(getPlan).data;
  const contacts = useServerData(listContacts).data?.contacts;
  if (isDismissed || !plan || !contacts || assets.size === 0) return null;

  const hasChosen = contacts.some(
    ({ disclosure: { groups, assetIds, documentIds, message } }) =>
      groups.length + assetIds.length + documentIds.length + message.length > 0,
  );
  const steps = [
    { title: 'Record an asset', isDone: true, path: '/assets' },
    { title: 'File a document', isDone: documents.size > 0, path: '/document/new' },
    { title: 'Name someone you trust', isDone: contacts.length > 0, path: '/contact/new' },
    {
      title: 'Choose what they receive',
      isDone: hasChosen,
      path: contacts[0] ? `/contact/${contacts[0].id}` : '/contact/new',
    },
    { title: 'Switch on the handover', isDone: plan.status !== 'off', path: '/handover' },
  ];
  if (steps.every(({ isDone }) => isDone)) return null;

  return (
    <Section
      title="Getting started"
      aside={<Button variant="text" label="Hide" onPress={() => setDismissed(true)} />}
    >
      <Rows>
        {steps.map(({ title, isDone, path }) => (
          <Row
            key={title}
            title={title}
            trailing={isDone ? <Text variant="secondary">Done</Text> : undefined}
            leading={<Icon name={isDone ? 'confirmed' : 'open'} color={isDone ? 'accent' : 'muted'} />}
            onPress={isDone ? undefined : () => router.navigate(path)}
          />
        ))}
      </Rows>
    </Section>
  );
}
