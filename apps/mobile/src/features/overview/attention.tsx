import { listContacts } from '@organizer/core/api/contacts';
import { endsSoon, expiriesIn, isStale } from '@organizer/core/register/upkeep';
import { countOf } from '@organizer/core/text/count';
import { router } from 'expo-router';
import { useServerData } from '../../data/server-data';
import { useSnapshot, useToday } from '../../data/use-vault';
import { Rows, Section } from '../../ui/card';
import { type IconName, IconTile } from '../../ui/icon';
import { Row } from '../../ui/row';
import { date } from '../shell/formats';

const item = (icon: IconName, title: string, detail: string, path: string) => (
  <Row
    key={path}
    leading={<IconTile name={icon} tone="warn" />}
    title={title}
    detail={detail}
    onPress={() => router.push(path)}
  />
);

export function Attention() {
  const { register, uploads } = useSnapshot();
  const today = useToday();
  const contacts = useServerData(listContacts).data?.contacts ?? [];
  const assets = [...register.assets.values()];
  const stale = assets.filter((asset) => isStale(asset, today)).length;

  const items = [
    ...(stale > 0
      ? [
          item(
            'waiting',
            `${countOf(stale, 'value is', 'values are')} out of date`,
            'Update values',
            '/update-values',
          ),
        ]
      : []),
    ...expiriesIn(register)
      .filter((expiry) => endsSoon(expiry.date, today))
      .map(({ type, id, name, date: end }) =>
        item('calendar', `${name} ${end < today ? 'has ended' : 'ends soon'}`, date(end), `/${type}/${id}`),
      ),
    ...contacts
      .filter(({ verifiedAt, doubt }) => !verifiedAt || doubt)
      .map(({ id, name, verifiedAt, doubt }) =>
        item(
          'mail',
          `${name} ${doubt === 'declined' ? 'has declined' : 'has yet to confirm'}`,
          verifiedAt ? 'Check that the address still works' : 'Until then they receive nothing',
          `/contact/${id}/details`,
        ),
      ),
    ...[...register.documents.values()]
      .filter(({ id }) => uploads.get(id)?.failure)
      .map(({ id, title }) =>
        item('upload', `${title} was not uploaded`, 'See why, and try again', `/document/${id}`),
      ),
  ];
  if (items.length === 0) return null;
  return (
    <Section title="Needs attention">
      <Rows>{items}</Rows>
    </Section>
  );
}
