import { utcDateOf } from '@organizer/core/dates/calendar-date';
import { addMonths } from '@organizer/core/dates/instant';
import { minorUnits } from '@organizer/core/money/currencies';
import type { AssetFields } from '@organizer/core/register/asset';
import { newAsset, pointChange } from '@organizer/core/testing/changes';
import { printoutOf } from '../../apps/server/src/platform/archive/printout';
import type { Client } from '../../tests/support/client';

export const OWNER = 'ruth@example.com';

const QUARTERS = 20;

/** Five years of quarterly values, wandering from `from` to `to`. */
function holding(fields: Partial<AssetFields>, currency: string, from: number, to: number) {
  const points = Array.from({ length: QUARTERS + 1 }, (_, quarter) => {
    const wander = 1 + 0.03 * Math.sin((quarter * Math.PI) / 4);
    const amount = Math.round((from + ((to - from) * quarter) / QUARTERS) * wander).toFixed(
      minorUnits(currency),
    );
    return pointChange({
      amount,
      currency,
      date: utcDateOf(addMonths(Date.now(), 3 * (quarter - QUARTERS))),
    });
  });
  return { ...newAsset(fields), points };
}

/** An invented household, entered through the API as its owner would. */
export async function moveIn(client: Client) {
  const ruth = await client.signUp(OWNER, 'Ruth Calder');
  const home = holding(
    {
      kind: 'property',
      name: 'House on Mill Road',
      locationText: '9 Mill Road',
      notes: 'The spare key is with the neighbors.',
    },
    'USD',
    410_000,
    520_000,
  );
  const policy = holding(
    {
      kind: 'insurance',
      name: 'Life policy',
      institution: 'Longacre Mutual',
      referenceLast4: '6120',
      insured: { amount: '250000', currency: 'USD' },
      beneficiaryNote: 'Nora, in full.',
    },
    'USD',
    31_000,
    58_400,
  );
  const mortgage = holding(
    {
      kind: 'property',
      isLiability: true,
      name: 'Mortgage',
      securedOn: home.id,
      institution: 'Tidewater Bank',
      referenceLast4: '3307',
    },
    'USD',
    168_000,
    96_500,
  );
  await ruth.push(
    home,
    policy,
    mortgage,
    holding(
      {
        kind: 'property',
        name: 'Flat in Porto',
        locationText: 'Cedofeita, Porto',
        sharePercent: '50',
        whoToCall: 'Inês, who owns the other half',
      },
      'EUR',
      150_000,
      195_000,
    ),
    holding(
      { kind: 'investment', name: 'Pension', institution: 'Larch Funds', referenceLast4: '8841' },
      'USD',
      190_000,
      302_750,
    ),
    holding(
      { kind: 'investment', name: 'Index fund', institution: 'Larch Funds', referenceLast4: '1276' },
      'GBP',
      28_000,
      61_300,
    ),
    holding(
      { kind: 'bank', name: 'Everyday account', institution: 'Tidewater Bank', referenceLast4: '0459' },
      'USD',
      7_200,
      11_850,
    ),
    holding(
      { kind: 'bank', name: 'Euro savings', institution: 'Banco do Cais', referenceLast4: '7713' },
      'EUR',
      12_000,
      38_200,
    ),
    holding({ kind: 'cash', name: 'Travel money' }, 'JPY', 90_000, 240_000),
    newAsset({
      kind: 'other',
      name: 'Cello',
      amount: '21000',
      currency: 'USD',
      date: utcDateOf(addMonths(Date.now(), -70)),
    }),
  );

  const file = async (title: string, folder: string, assetId?: string) =>
    ruth.upload(
      { title, folder, assetId },
      await printoutOf([
        ['title', title],
        [
          'paragraph',
          `This invented paper stands in for a real one. It names Ruth Calder as the holder, and her daughter Nora as the beneficiary.`,
        ],
      ]),
    );
  const will = await file('Will', 'contracts');
  const papers = [
    await file('Mill Road deed', 'property', home.id),
    await file('Life policy terms', 'insurance', policy.id),
  ];
  await file('Mortgage contract', 'contracts', mortgage.id);
  await file('Passport', 'identity');

  const message = 'Nora, none of this is urgent. Ring Tomas when you feel ready, and keep the cello.';
  const groups = ['property', 'investment', 'bank', 'insurance', 'liability'];
  await ruth.addContact(
    { name: 'Nora Calder', email: 'nora@example.com', relationship: 'Daughter' },
    {
      disclosure: {
        groups,
        documentIds: [will, ...papers],
        includeValues: true,
        includeNotes: true,
        message,
      },
    },
  );
  await ruth.addContact(
    { name: 'Tomas Reyes', email: 'tomas@example.com', relationship: 'Attorney' },
    { disclosure: { assetIds: [home.id], documentIds: [will] } },
  );
  await ruth.call('PUT', '/plan', { status: 'active', periodMonths: 6 });
}
