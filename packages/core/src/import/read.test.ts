import { randomUUID } from 'node:crypto';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { limits } from '../limits';
import { readRegister } from '../register/register';
import { newAsset } from '../testing/changes';
import { idSchema } from '../text/schemas';
import { planImport } from './plan';
import { openImport, readImport } from './read';

const today = '2027-01-06';
const read = async (file, choices = {}) =>
  readImport(await openImport(Buffer.from(file), today), { currency: 'USD', today, ...choices });

/** Each asset as "name kind values", with debts in brackets. */
const brief = ({ assets }) =>
  assets.map(({ stated, guessed, history }) => {
    const { name, kind, isLiability } = { ...guessed, ...stated };
    const values = history
      .map(({ date, amount, currency }) => `${currency} ${amount}${date === today ? '' : ` @${date}`}`)
      .join(', ');
    return isLiability ? `${name} (${values})` : `${name} ${kind} ${values}`;
  });

const CLEAN =
  'Name,Type,Value,Currency,Date\nMüller savings,Bank,1250.50,EUR,2026-03-14\nCard,Credit card,300,USD,2026-04-02\n';
const EXPECTED = ['Müller savings bank EUR 1250.50 @2026-03-14', 'Card (USD 300.00 @2026-04-02)'];

test.each([
  ['as it is', CLEAN],
  ['with a byte-order mark and Windows line ends', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  ['with spaces that do not break', CLEAN.replaceAll(' ', '\xa0')],
  ['as Excel’s Unicode text', Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
  [
    'with title, blank and total rows',
    `My money, 2026\n\n${CLEAN.replace('\nCard', '\n,,,,\nCard')}Total,,950.50,,\n`,
  ],
  [
    'as a German sheet',
    'sep=;\nDATUM;WERT;Bezeichnung;Typ\n14.03.2026;1.250,50 €;Müller savings;Girokonto\n2.4.26;-300,00 $;Card;Kreditkarte',
  ],
  [
    'as an American sheet',
    'account_name, as of, balance, accountType\n"Müller savings", 3/14/2026, "€1,250.50", savings\nCard, 4/2/2026, ($300), CreditCard',
  ],
  [
    'with Arabic digits and direction marks',
    'Name,Type,Value,Currency,Date\nMüller savings,Bank,١٬٢٥٠٫٥٠,EUR,٢٠٢٦/٠٣/١٤\nCard,Loan,\u200f٣٠٠,USD,\u200f2026-04-02',
  ],
  [
    'with named months',
    "Name|Type|Value|Date\nMüller savings|bank|EUR 1'250.5|14 März 2026\nCard|loan|0.3k|Thursday, April 2nd, 2026",
  ],
])('a sheet %s reads the same', async (_form, file) => {
  const outcome = await read(file);
  expect([brief(outcome), outcome.problems]).toEqual([EXPECTED, []]);
});

test('a workbook’s first usable sheet is read, with its own numbers and dates', async () => {
  const day = (date) => ({ value: new Date(date), format: 'dd/mm/yyyy' });
  const data = [
    ['Name', 'Type', 'Value', 'Currency', 'Date', 'Share'],
    ['Müller savings', 'Bank', 1250.499999999, 'EUR', day('2026-03-14'), 0.5],
    ['Card', 'Loan', 300, 'usd', day('2026-04-02'), null],
  ];
  const outcome = await read(
    await writeExcelFile([
      { sheet: 'Cover', data: [['Hello'], ['Version', 3]] },
      { sheet: 'Money', data },
    ]).toBuffer(),
  );
  expect([brief(outcome), outcome.assets[0].stated.sharePercent, outcome.problems[0].message]).toEqual([
    EXPECTED,
    '50',
    expect.stringContaining('“Money”'),
  ]);
});

describe('layouts', () => {
  const history = [
    'Savings bank USD 10.00 @2026-11-30, USD 12.00 @2026-12-31',
    'Mortgage (USD 90.00 @2026-11-30, USD 0.00 @2026-12-31)',
  ];
  test.each([
    [
      'a row for each account and date',
      'Date,Balance,Account\n2026-12-31,12,Savings\n2026-11-30,10,Savings\n2026-11-30,-90,Mortgage\n2026-12-31,0,Mortgage',
    ],
    [
      'a column for each month',
      ',Nov 2026,Dec-26,Feb 2027\nSavings,10,12,\nMortgage,90,-,\nNet worth,-80,12,',
    ],
    [
      'a column for each asset',
      'Month,Savings,Mortgage,Total,Change %\n2026-11,10,(90),-80,\n12/2026,12,0,12,115',
    ],
    ['a year and a month', 'Year,Month,Savings,Mortgage\n2026,November,10,90\n,Dec,12,0'],
    [
      'a day, a month and a year',
      'Tag;Monat;Jahr;Konto;Saldo\n30;11;26;Savings;10\n31;12;26;Savings;12\n30;11;26;Mortgage;90\n31;12;26;Mortgage;0',
    ],
    ['a year beside months', 'Name,Year,Oct,Nov,Dec\nSavings,2026,,10,12\nMortgage,2026,,90,0'],
  ])('%s', async (_layout, file) => expect(brief(await read(file))).toEqual(history));

  test('headings above rows say what is owed, and only real totals are dropped', async () => {
    const outcome = await read(
      'Item,Amount (£)\nInvestments,\nTotal Bond Market,700\nTotalEnergies,50\nTotal Larch,750\nDebts,\nVisa,20\nAunt May,5\n,25',
    );
    expect(brief(outcome)).toEqual([
      'Total Bond Market investment GBP 700.00',
      'TotalEnergies investment GBP 50.00',
      'Visa (GBP 20.00)',
      'Aunt May (GBP 5.00)',
    ]);
    expect(outcome.skipped.map(({ row }) => row)).toEqual([2, 5, 6, 9]);
  });

  test('Sure’s type says what is a debt, and an overdrawn account is one too', async () => {
    const file =
      'id,name,type,subtype,balance,currency,created_at\n1,Van,Vehicle,,9000,USD,2020-01-01\n2,Tab,OtherLiability,,40,USD,2020-01-01\n3,Main,Depository,checking,-5,USD,2020-01-01';
    expect(brief(await read(file))).toEqual(['Van other USD 9000.00', 'Tab (USD 40.00)', 'Main (USD 5.00)']);
  });

  test('Kubera’s value in the asset’s own currency is the one that is read', async () => {
    const outcome = await read(
      'Portfolio,Mine\nBase,USD\n\nName,Value,Value (Asset Currency),Asset Currency,Provider Name\nKonto,108,100,EUR,Sparkasse',
    );
    expect([brief(outcome), outcome.assets[0].stated.institution]).toEqual([
      ['Konto other EUR 100.00'],
      'Sparkasse',
    ]);
  });

  test('Ghostfolio’s balances are sorted, and it says that securities are not read', async () => {
    const balances = [
      { date: '2026-12-31T00:00:00.000Z', value: 2.5 },
      { date: '2025-12-31T00:00:00.000Z', value: 1 },
    ];
    const outcome = await read(
      JSON.stringify({ accounts: [{ name: 'Broker', currency: 'CHF', balances }], activities: [{}] }),
    );
    expect([brief(outcome), outcome.problems.length]).toEqual([
      ['Broker investment CHF 1.00 @2025-12-31, CHF 2.50 @2026-12-31'],
      1,
    ]);
  });
});

test('minor units are kept, and pence are not pounds', async () => {
  const outcome = await read(
    'Name,Value,Currency\nA,500000,KRW\nB,463.872,LYD\nC,1200.50,HUF\nD,250,GBp\nE,250,gbp',
  );
  expect(outcome.assets.map(({ history }) => history[0].amount)).toEqual([
    '500000',
    '463.872',
    '1200.50',
    '2.50',
    '250.00',
  ]);
});

test('what the column does not settle is asked, and what it settles is not', async () => {
  const file = 'Name;Value;Date\nA;1.234;03/04/2026';
  expect((await read(file)).question.text).toMatch(/Row 2 has “1.234”/);
  expect(await read(file, { decimalMark: ',' })).toMatchObject({
    assets: [],
    question: { text: expect.stringContaining('03/04/2026') },
  });
  expect(brief(await read(file, { decimalMark: ',', dateOrder: 'mdy' }))).toEqual([
    'A other USD 1234.00 @2026-03-04',
  ]);
  expect(brief(await read(`${file}\nB;7,5;13/04/2026`, { decimalMark: '.', dateOrder: 'mdy' }))[0]).toBe(
    'A other USD 1234.00 @2026-04-03',
  );
});

test('each faulty row is named with its cause, and the rest is read', async () => {
  const outcome = await read(
    `Name,Value,Currency,Date\nA,lots,USD,\nB,1,XYZ,\nC,1,USD,2026-02-30\nD,1,USD,2031-01-01\n,7,USD,\nE,€1,USD,\nF,1,250,USD,x\n${'G'.repeat(81)},1,USD,\nH,1,USD,`,
  );
  expect(brief(outcome)).toEqual(['H other USD 1.00']);
  const causes = [
    'not an amount',
    'not a currency',
    'not a date',
    'future',
    'no name',
    'is in EUR',
    'more cells',
    '80 characters',
  ];
  expect(outcome.problems).toEqual(
    causes.map((cause, index) => ({ row: index + 2, message: expect.stringContaining(cause) })),
  );
});

test.each([
  ['', 'empty'],
  [Buffer.from('Name,Value\nMüller,1', 'latin1'), 'CSV UTF-8'],
  ['Name,Value\n"A,1\nB,2', 'Row 2 opens a quotation mark'],
  ['{"accounts": 1}', 'not a Ghostfolio export'],
  ['PK\x03\x04 nothing', 'damaged'],
  [Buffer.alloc(limits.importBytes + 1), '20 MB'],
  [`Name,Value\n${'A,1\n'.repeat(limits.importRows + 1)}`, '200,000 rows'],
])('file %# is refused with its cause', (file, cause) => expect(read(file)).rejects.toThrow(cause));

test('the last line end is no row, so a file at the limit is within it', async () =>
  expect((await openImport(Buffer.from('Name,Value\r\nA,1\r\n'), today)).sheets[0].rows).toHaveLength(2));

test('a huge cell costs only its row', async () => {
  const outcome = await read(`Name,Value\n${'('.repeat(200_000)},${' (in'.repeat(50_000)}\nPiano,40`);
  expect([brief(outcome), outcome.problems.map(({ row }) => row)]).toEqual([['Piano other USD 40.00'], [2]]);
});

test('columns and kinds can be corrected', async () => {
  const file = 'Thing,Bucks,Keys\nPiano,40,88';
  expect((await read(file)).problems[0].message).toContain('No column of values');
  const roles = { 0: 'name', 1: 'value' };
  const [{ key }] = (await read(file, { roles })).assets;
  expect(brief(await read(file, { roles, groups: { [key]: 'liability' } }))).toEqual(['Piano (USD 40.00)']);
});

test('correcting an asset’s kind leaves the loan in its row a loan', async () => {
  const file = 'Name,Value,Owed\nElm Road,9,4';
  const [{ key }] = (await read(file)).assets;
  expect(brief(await read(file, { groups: { [key]: 'property' } }))).toEqual([
    'Elm Road property USD 9.00',
    'Elm Road (USD 4.00)',
  ]);
});

test('importing again updates the right namesake, adds no value twice, and knows its way back', async () => {
  const known = [
    newAsset({ institution: 'North', amount: '1', currency: 'USD' }),
    newAsset({ institution: 'South', amount: '2', currency: 'USD', notes: 'Mine' }),
  ];
  const { assets } = await read(
    'Name,Bank,Value,Notes\nsavings,South,5,\nSavings,North,1.00,\nSavings,East,9,',
  );
  const plan = planImport(assets, [...readRegister(known).assets.values()], randomUUID);
  expect(plan.map(({ status, asset }) => [status, asset.id, asset.notes, asset.history.length])).toEqual([
    ['updated', known[1].id, 'Mine', 2],
    ['unchanged', known[0].id, '', 1],
    ['new', idSchema.parse(plan[2].edit.id), '', 1],
  ]);
  expect([plan[0].undo.removedPointIds, plan[2].undo.isDeleted]).toEqual([[plan[0].edit.points[0].id], true]);
});

test.each([
  ['a mortgage', { name: 'House' }, 'Name,Type,Value\nHouse,Mortgage,310'],
  ['another currency', { name: 'Cash' }, 'Name,Value\nCash,¥900'],
  ['an account that was overdrawn', { name: 'Checking', isLiability: true }, 'Name,Value\nChecking,8000'],
])('importing again never writes over a namesake: %s', async (_case, known, file) => {
  const register = readRegister([newAsset({ currency: 'USD', ...known })]);
  expect(planImport((await read(file)).assets, [...register.assets.values()], randomUUID)).toMatchObject([
    { status: 'new', hasNamesake: true },
  ]);
});

test('a sheet that is called Debts, or titled so, holds debts', async () => {
  const workbook = await writeExcelFile([
    {
      sheet: 'Debts',
      data: [
        ['Name', 'Value'],
        ['Wells', 5],
      ],
    },
  ]).toBuffer();
  for (const file of [workbook, 'My debts\n\nName,Value\nWells,5'])
    expect(brief(await read(file))).toEqual(['Wells (USD 5.00)']);
});

test('a workbook’s currency formats are currencies', async () => {
  const formats = [
    '"£"#,##0.00',
    '[$¥-411]#,##0',
    '#,##0.00\\ [$€-407]',
    '_("$"* #,##0_);_("$"* \\(#,##0\\)',
    '0" units"',
  ];
  const rows = formats.map((format, index) => [`A${index}`, { value: 12, format }]);
  const { assets } = await read(await writeExcelFile([['Name', 'Value'], ...rows]).toBuffer(), {
    currency: 'CHF',
  });
  expect(assets.map(({ history }) => history[0].currency)).toEqual(['GBP', 'JPY', 'EUR', 'USD', 'CHF']);
});

test.each([
  ['a title', 'All amounts in EUR\nName,Value\nA,1\nB,$2'],
  ['each table’s heading', 'Name,Value (EUR)\nA,1\n\nName,Value (USD)\nB,2'],
  ['a column that stands before a converted value', 'Name,Balance,Currency,Value\nA,1,EUR,9\nB,2,USD,2'],
])('the currency can come from %s', async (_place, file) =>
  expect(brief(await read(file))).toEqual(['A other EUR 1.00', 'B other USD 2.00']),
);

test('the year of bare months is asked, and runs on past December', async () => {
  const file = 'Name,Dec,Jan\nPiano,1,2';
  expect((await read(file)).question.text).toContain('“Dec”');
  expect(brief(await read(file, { firstYear: 2025 }))).toEqual([
    'Piano other USD 1.00 @2025-12-31, USD 2.00 @2026-01-31',
  ]);
});

test('a year that is written once does not hold past December, and a quarter means its end', async () => {
  const outcome = await read('Year,Month,Piano\n2025,Dec,10\n,Jan,20');
  expect([brief(outcome), outcome.problems[0].row]).toEqual([['Piano other USD 10.00 @2025-12-31'], 3]);
  expect(brief(await read('Year,Quarter,Piano\n2025,Q2,10'))).toEqual(['Piano other USD 10.00 @2025-06-30']);
});

test.each([
  ['Net worth as of 15 Dec 2026\nName,Value\nPiano,40', '2026-12-15', 'apply to the amounts'],
  ['Name,Value,Seen\nPiano,40,2026-12-15', today, 'If “Seen” holds their dates'],
  ['As of 03/04/2026\nName,Value,Bought\nPiano,40,2026-12-15', today, /^$/],
])('a sheet with no column of dates is dated by its title, or today: %#', async (file, date, remark) => {
  const { assets, problems } = await read(file);
  expect([assets[0].history[0].date, problems[0]?.message ?? '']).toEqual([
    date,
    expect.stringMatching(remark),
  ]);
});

test('a heading may count in ten thousands', async () =>
  expect(brief(await read('項目,残高（万円）\nピアノ,12'))).toEqual(['ピアノ other JPY 120000']));

test.each(['Purchase price', 'Account no', 'Quantity'])(
  '“%s” is no value, though there is no other',
  async (heading) => expect((await read(`Name,${heading}\nPiano,4000`)).assets).toEqual([]),
);

test('local amounts are read only if their currencies are known', async () => {
  const sheet = (amount) => `Account,Local amount,Rate,In USD\nDubai,${amount},0.25,100`;
  expect(brief(await read(sheet('AED 400')))).toEqual(['Dubai other AED 400.00']);
  expect(brief(await read(sheet('400')))).toEqual([]);
});

test('a row of amounts is never taken for the headings', async () => {
  expect((await read('Account,Alex,Sam\nChecking,2000,2050\nPension,7,8')).assets).toEqual([]);
  expect((await read('Piano,40\nBoat,50', { roles: { 0: 'name', 1: 'value' } })).assets).toHaveLength(2);
});

describe('a workbook', () => {
  async function withRow(xml) {
    const parts = unzipSync(
      await writeExcelFile([
        ['Name', 'Value'],
        ['Piano', 40],
      ]).toBuffer(),
    );
    const path = 'xl/worksheets/sheet1.xml';
    return zipSync({ ...parts, [path]: strToU8(strFromU8(parts[path]).replace('</sheetData>', `${xml}$&`)) });
  }

  test('has a formula’s error named', async () => {
    const file = await withRow(
      '<row r="3"><c r="A3" t="str"><v>Stocks</v></c><c r="B3" t="e"><f>X</f><v>#REF!</v></c></row>',
    );
    expect((await read(file)).problems).toEqual([{ row: 3, message: expect.stringContaining('#REF!') }]);
  });

  test.each([
    ['XFD', 3, '1,000 columns'],
    ['A', 1_048_576, '200,000 rows'],
    ['ZZ', 150_000, '5,000,000 cells'],
  ])('with a stray cell at %s%i is refused before its grid is filled', async (column, row, limit) =>
    expect(read(await withRow(`<row r="${row}"><c r="${column}${row}"><v>1</v></c></row>`))).rejects.toThrow(
      limit,
    ),
  );

  test.each(['1', 'true'])('counts its dates from 1904 if it says so with “%s”', async (yes) => {
    const day = { value: new Date('2020-01-01'), format: 'dd/mm/yyyy' };
    const parts = unzipSync(
      await writeExcelFile([
        ['Name', 'Value', 'Date', 'Closed on'],
        ['Piano', 40, day],
        ['Harp', 30, 43831, 43841],
      ]).toBuffer(),
    );
    const book = strFromU8(parts['xl/workbook.xml']).replace('<workbookPr', `$& date1904="${yes}"`);
    const file = zipSync({ ...parts, 'xl/workbook.xml': strToU8(book) });
    const found = await read(file);
    expect(brief(found)).toEqual(['Piano other USD 40.00 @2024-01-02', 'Harp other USD 30.00 @2024-01-02']);
    expect(found.assets[1].stated.closedOn).toBe('2024-01-12');
  });

  test('is not read from another sheet than the one that was named', async () =>
    expect(read(await withRow(''), { sheet: 'Loans' })).rejects.toThrow('no sheet called “Loans”'));
});

test('thousands of one name each find their own when imported again', async () => {
  const rows = Array.from({ length: 3000 }, (_, index) => `Coin,${index + 1}`);
  const planFor = async (lines, known) =>
    planImport((await read(['Name,Value', ...lines].join('\n'))).assets, known, randomUUID);
  const known = (await planFor(rows, [])).map(({ asset }) => asset);
  const again = await planFor([...rows.slice(1).reverse(), 'Coin,0.5'], known);
  expect(again.filter(({ status }) => status !== 'unchanged')).toMatchObject([
    { status: 'updated', asset: { id: known[0].id } },
  ]);
});
