import { type Asset, isOwnedWhole, signedAmount } from '@organizer/core/register/asset';
import { equityOf } from '@organizer/core/register/position';
import { router } from 'expo-router';
import { useRates } from '../../data/rates';
import { useSnapshot } from '../../data/use-vault';
import { Rows, Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { Amount } from '../../ui/text';
import { useMoney } from '../shell/use-money';
import { asTypedAmount } from './asset-form';
import { useWorth } from './worth';

export const shareOf = (asset: Asset): string => `Your ${asTypedAmount(asset.sharePercent)}% share`;

/** The whole, the owner's share of it, and what is left after the loans that are secured on it. */
export function Ownership({ asset }: { asset: Asset }) {
  const { assets } = useSnapshot().register;
  const [{ rates }, money, worthOf] = [useRates(), useMoney(), useWorth()];
  if (!asset.current || asset.closedOn) return null;
  const { amount, currency } = asset.current;
  const { loans, equity } = equityOf(asset, assets.values(), rates);
  const security = assets.get(asset.securedOn ?? '');
  if (isOwnedWhole(asset) && loans.length === 0 && !security) return null;

  return (
    <Section title="Ownership">
      <Rows>
        {!isOwnedWhole(asset) && (
          <Row title="The whole" trailing={<Amount value={money(signedAmount(asset, amount), currency)} />} />
        )}
        {!isOwnedWhole(asset) && (
          <Row title={shareOf(asset)} trailing={<Amount value={worthOf(asset).value} />} />
        )}
        {loans.map((loan) => (
          <Row
            key={loan.id}
            title={loan.name}
            titleAs="link"
            trailing={<Amount value={worthOf(loan).value} />}
            onPress={() => router.push(`/asset/${loan.id}`)}
          />
        ))}
        {loans.length > 0 && (
          <Row
            title="Your equity"
            titleAs="total"
            trailing={<Amount value={equity === null ? 'No rate' : money(equity, currency)} />}
          />
        )}
        {security && (
          <Row
            title="Secured on"
            detail={security.name}
            onPress={() => router.push(`/asset/${security.id}`)}
          />
        )}
      </Rows>
    </Section>
  );
}
