import { router } from 'expo-router';
import { useSnapshot } from '../../data/use-vault';
import { Rows, Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { Amount } from '../../ui/text';
import { byName } from '../assets/asset-link';
import { useWorth } from '../assets/worth';

const SHOWN = 5;

export function Loans() {
  const { assets } = useSnapshot().register;
  const worthOf = useWorth(0);
  const loans = [...assets.values()]
    .filter(({ isLiability, closedOn }) => isLiability && !closedOn)
    .sort(byName);
  if (loans.length === 0) return null;
  return (
    <Section title="Loans">
      <Rows>
        {loans.slice(0, SHOWN).map((loan) => (
          <Row
            key={loan.id}
            title={loan.name}
            detail={assets.get(loan.securedOn ?? '')?.name}
            trailing={<Amount {...worthOf(loan)} />}
            onPress={() => router.push(`/asset/${loan.id}`)}
          />
        ))}
        {loans.length > SHOWN && (
          <Row title={`Show all ${loans.length}`} onPress={() => router.navigate('/assets?kind=liability')} />
        )}
      </Rows>
    </Section>
  );
}
