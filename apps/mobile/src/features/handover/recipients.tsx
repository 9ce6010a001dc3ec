import { listContacts } from '@organizer/core/api/contacts';
import { assetFilter, type Disclosable } from '@organizer/core/handover/disclosure';
import { useServerData } from '../../data/server-data';
import { Avatar } from '../../ui/avatar';
import { Rows, Section } from '../../ui/card';
import { Row } from '../../ui/row';

/** Who would receive an asset, which a whole-kind rule can decide before it is even saved. */
export function Recipients({ asset }: { asset: Disclosable }) {
  const recipients = useServerData(listContacts).data?.contacts.filter(({ disclosure }) =>
    assetFilter(disclosure)(asset),
  );
  if (!recipients?.length) return null;
  return (
    <Section title="In your handover">
      <Rows>
        {recipients.map(({ id, name, disclosure }) => (
          <Row
            key={id}
            leading={<Avatar name={name} />}
            title={`${name} will receive this`}
            detail={`${disclosure.includeValues ? 'With' : 'Without'} its value, ${disclosure.includeNotes ? 'with' : 'without'} your notes`}
          />
        ))}
      </Rows>
    </Section>
  );
}
