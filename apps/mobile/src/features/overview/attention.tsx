import { listContacts } from '@organizer/core/api/contacts';
import { getPlan } from '@organizer/core/api/plan';
import { endsSoon, expiriesIn, isStale } from '@organizer/core/register/upkeep';
import { countOf } from '@organizer/core/text/count';
import { router } from 'expo-router';
import { useServerData } from '../../data/server-data';
import { useSnapshot, useToday } from '../../data/use-vault';
import { Rows, Section } from '../../ui/card';
import { type IconName, IconTile } from '../../ui/icon';
import { Row } from '../../ui/row';
import { useLayout } from '../../ui/theme';
import { CountdownRow } from '../handover/countdown-row';
import { date } from '../shell/formats';

interface Concern {
  icon: IconName;
  title: string;
  detail: string;
  path: string;
}

const item = (icon: IconName, title: string, detail: string, path: string): Concern => ({
  icon,
  title,
  detail,
  path,
});

function useConcerns(): Concern[] {
  const { register, uploads } = useSnapshot();
  const today = useToday();
  const contacts = useServerData(listContacts).data?.contacts ?? [];
  const assets = [...register.assets.values()];
  const stale = assets.filter((asset) => isStale(asset, today)).length;

  return [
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
}

const ConcernRow = ({ icon, path, ...text }: Concern) => (
  <Row {...text} leading={<IconTile name={icon} tone="warn" />} onPress={() => router.push(path)} />
);

/** The countdown and, where the list of concerns lies below the charts, a row that leads to the first of them. */
export function Headlines() {
  const [plan, concerns, { hasTwoPanes }] = [useServerData(getPlan).data, useConcerns(), useLayout()];
  const [first] = concerns;
  return (
    <Rows>
      {plan && <CountdownRow plan={plan} />}
      {first && !hasTwoPanes && (
        <ConcernRow
          icon="bell"
          title={`${countOf(concerns.length, 'thing needs', 'things need')} attention`}
          detail={concerns.length > 1 ? `First: ${first.title}` : first.title}
          path={first.path}
        />
      )}
    </Rows>
  );
}

export function Attention() {
  const concerns = useConcerns();
  if (concerns.length === 0) return null;
  return (
    <Section title="Needs attention">
      <Rows>
        {concerns.map((concern) => (
          <ConcernRow key={concern.icon + concern.path} {...concern} />
        ))}
      </Rows>
    </Section>
  );
}
