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
  ['a closing total in any words', 'Name,Value/Acme,200/Zenith,300/Piano,400/Yhteensä,900', 1],
  ['the same by chance', 'Name,Value/Acme,200/Zenith,250/Piano,450', 1],
  ['subtotals in any words', 'Name,Value/A,100.25/B,200.11/Liquid,300.36/C,599.64', 1],
  ['subtotals above their parts', 'Name,Value/Alder,300.36/A,100.25/B,200.11/Birch,599.64/C,299.64/D,300', 0],
  ['subtotals as columns', 'Date,A,B,Cash,C/2026-12-31,100.25,200.11,300.36,599.64', 0],
  ['the equity in a home', 'Name,Value/House,2900/Mortgage,2000/Home equity,900', 0],
  ['a net worth that differs from ours', 'Name,Value/House,800/Wells,100/Net worth,700', 1],
  ['the same as a column', 'Date,House,Wells,Net worth/2026-12-31,800,100,700', 1],
  ['a total that ignores the kinds', 'Name,Type,Value/House,Home,1000/Wells,Loan,100/Total,,1100', 0],
  ['a total that contradicts a name', 'Name,Value/House,1000/Loan Bob,100/Total,1100', 1],
  ['a summary below the total', 'Name,Value/Acme,200/Zenith,250/Total,450//Shares,420/Gold,30', 1],
  ['dashes for no cents', 'Name;Value/A;400,- $/B;300:-/C;200.–', 0],
  ['brackets around a currency', 'Name,Value/A,400 (USD)/B,(USD) 600/C,$ (100)', 0],
  ['thousands after a dollar sign', 'Name,Value/House,"$45,000"/Mortgage,"$44,100"', 0],
  ['exponents and words for scales', 'Name,Value/A,1.000E+03/B,-0.0001 Mio USD', 0],
  ['a scale in the title', 'Amounts in thousands/Name,Value/House,0.9', 1],
  ['a scale joined to its currency', 'Name,Value in kUSD/House,0.9', 0],
  ['people whose names are currency codes', 'Date,IRA (Bob),IRA (Ron)/2026-12-31,400,500', 0],
  ['an overdraft beside a loan with no minus', 'Name,Value/Checking,-100/House,3000/Mortgage,2000', 0],
  ['a card in credit', 'Name,Value/Visa,50/House,2850/Mortgage,-2000', 1],
  ['funds that hold debts', 'Name,Value/Mortgage Backed Securities,400/Emerging debt ETF,500', 0],
  ['a mortgage under its house', 'Name,Value/Real estate,/House,2900/Mortgage,2000', 0],
  ['a mortgage in its house’s category', 'Name,Type,Value/House,Property,2900/Mortgage,Property,2000', 0],
  ['a loan beside its house', 'Property,Current value,Loan balance,Equity/Elm Road,2900,2000,900', 0],
  [
    'sides in a second column of kinds',
    'Name,Type,Category,Value/House,Home,Asset,1000/Wells,Home,Liability,100',
    0,
  ],
  ['sides above the headings', ',Assets,,Debts,/Date,Checking,IRA,Wells,Bob/2026-12-31,400,600,60,40', 0],
  ['a table of loans to the right', 'Name,Value,,Lender,Balance/House,1000,,Wells,100', 0],
  ['shares of the total', 'Name,Value,Share/Acme,90,10%/Zenith,270,30%/House,540,60%', 0],
  ['shares of each asset', 'Name,Value,Share/House,720,100%/Boat,360,50%', 0],
  ['a share as an amount', 'Name,Value,My share/House,1000,500/Boat,400,400', 1],
  ['closed accounts', 'Name,Status,Value/House,Open,900/Old,Closed,100', 0],
  ['last year’s value first', 'Name,Value (last year),Value (now)/House,1,900', 0],
  ['statistics beside the assets', 'Date,Age,Salary,Growth fund,Fixed income/2026-12-31,34,70,400,500', 2],
  ['dates under an empty corner', ',Checking,IRA/2026-11-30,1,2/2026-12-31,400,500', 0],
  ['a table away from the corner', '/,,Nov 2026,Dec 2026/,Checking,1,400/,IRA,2,500', 0],
  ['a month that is not filled in yet', 'Name,Dec 2026,Jan 2027,Feb 2027/Checking,400,0,0/IRA,500,0,0', 2],
  ['a row that ends early', 'Name,Nov 2026,Dec 2026/Checking,1,400/House,500,', 1],
  ['months under a title’s year', 'Our money 2026/Name,Jan,Feb/House,1,900', 0],
  ['months under their years', ',2025,,2026,/,Nov,Dec,Jan,Feb/House,1,2,3,900', 0],
  [
    'titles that look like headings',
    'Name:,Jo,Date:,2026-12-31/Saved,2026-12-31/Account,Balance/House,900',
    0,
  ],
  ['dates that look like headings', 'Libellé;Montant;Date/Livret;400,00;31.12.2026/Maison;500;31.12.2026', 0],
])('%s', async (_layout, rows, remarks) => {
  const file = await openImport(Buffer.from(rows.replaceAll('/', '\n')), today);
  const { assets, problems } = await readImport(file, { currency: 'USD', today });
  const values = assets.map(({ stated, guessed, history }) => {
    const { isLiability, sharePercent = 100, closedOn } = { ...guessed, ...stated };
    const { amount, currency } = history.at(-1);
    return closedOn || currency !== 'USD' ? 0 : (isLiability ? -amount : amount) * (sharePercent / 100);
  });
  expect([values.reduce((sum, value) => sum + value, 0), problems.length]).toEqual([900, remarks]);
});
