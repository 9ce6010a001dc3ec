import { expect, test } from 'vitest';
import { openImport, readImport } from './read';

const today = '2027-01-06';

/** Rows are parted by slashes. Each sheet's net worth is 900, and the number is that of the remarks. */
test.each([
  ['an empty loan among assets', 'Name,Value/Checking,100/Car loan,/House,800', 1],
  [
    'parts within the debts',
    'Name,Value/Assets,/House,1000/Liabilities,/Short term,/Bob,40/Total short term,40/Long term,/Wells,60',
    2,
  ],
  ['a category within the debts', 'Name,Value/Assets,/House,1000/Debts,/Property,/Wells,100', 0],
  ['a category after the debts', 'Name,Value/Debts,/Wells,100/Investments,/Acme,1000', 0],
  ['assets after a total of debts', 'Name,Value/Credit cards,/Sapphire,100/Total,100/,/House,1000', 0],
  ['a second table', 'Asset,Value/House,1000//Liability,Balance/Wells,100', 0],
  [
    'two tables side by side',
    'Assets,Value,,Liabilities,Value/Checking,200,,Wells,100/House,800,,,/Total,1000,,Total,100',
    0,
  ],
  [
    'sums in the headings',
    'Name,Value/Assets,1000/Checking,200/House,800/Liabilities,100/Wells,60/Bob,40',
    0,
  ],
  ['a merged category', 'Category,Name,Value/Assets,Checking,200/,House,800/Liabilities,Wells,60/,Bob,40', 1],
  [
    'totals with signs',
    'Name,Value/Checking,200/House,800/Mortgage,-100/Total real estate,700/Total with all of it,900',
    0,
  ],
  ['a total that does not add up', 'Name,Value/Checking,200/Total Larch,700', 1],
  ['a total in the kinds', 'Category,Name,Value/Bank,Checking,900/Total,All accounts,900', 0],
  [
    'totals as columns',
    'Date,Checking,House,Mortgage,Total assets,Liabilities,Net,Equity/2026-01-31,200,800,100,1000,100,900,700',
    0,
  ],
  ['a sum by chance', 'Name,Value/Savings,300/ISA,200/Brokerage,100/House,300', 1],
  ['sums in the categories', 'Name,Value/Cash,300/Wallet,200/Safe,100/Stocks,600/Acme,250/Zenith,350', 0],
  ['a closing line', 'Name,Value/Assets,/House,1000/Debts,/Wells,100/Net position,900', 0],
  [
    'assets after a category of debts',
    'Name,Value/Credit cards,/Sapphire,100/Crypto,/Bitcoin,400/Loans,/Bob,100//Piano,700',
    1,
  ],
  ['loans that were paid off', 'Name,Value/Checking,100/Student loans,/House,800', 1],
  ['a rounded total', 'Name,Value/IRA,450.25/Roth,449.75/Total retirement,901', 0],
  ['totals before their columns', 'Date,Liabilities,Mortgage,House/,USD -,,/2026-01-31,100,100,1000', 1],
  ['full-width digits', 'Name,Value,Currency/House,９００,USD.', 0],
  ['a row of changes', ',Jan 2026,Feb 2026/Checking,800,900/Change,,100', 0],
  [
    'one name for two kinds',
    'Name,Type,Value,Date/Acme,Roth IRA,200,2026-01-31/Acme,Brokerage,700,2026-02-15',
    1,
  ],
  [
    'a kind that is given once',
    'Name,Type,Value,Date/Acme,,1,2025-01-31/Acme,Bank,200,2026-01-31/Acme,,900,2026-02-15',
    0,
  ],
  ['years in the headings', 'Name,Value (2025),Value (2026)/House,800,900', 0],
  ['days or years in the headings', 'Name,Jan 15,Feb 15/House,800,900', 1],
  ['units and prices', 'Asset,Share,Amount,Price,Total/Gold,2,0.5,1800,900', 0],
  ['names that look like units', 'Date,401(k),ISA (M)/2026-01-31,600,300', 0],
  ['thousands', 'Name,Value ($000)/House,0.9', 0],
  [
    'names that only sound like debts',
    'Name,Value/Mortgage offset account,600/Owed to me by Bob,400/Visa,100',
    0,
  ],
  [
    'kinds that only sound like debts',
    'Name,Type,Value/House,Home (no mortgage),1000/Sapphire,Credit,100',
    0,
  ],
])('%s', async (_layout, rows, remarks) => {
  const file = await openImport(Buffer.from(rows.replaceAll('/', '\n')), today);
  const { assets, problems } = await readImport(file, { currency: 'USD', today });
  const values = assets.map(
    ({ stated, guessed, history }) =>
      Number(history.at(-1).amount) * ({ ...guessed, ...stated }.isLiability ? -1 : 1),
  );
  expect([values.reduce((sum, value) => sum + value, 0), problems.length]).toEqual([900, remarks]);
});
