import type { AssetGroup } from '../register/kinds';
import { folded } from '../text/folded';

/** Lower-case words with single spaces, however a heading was cased or joined. */
export const wordsOf = (text: string): string =>
  folded(text.replace(/(?<=\p{Ll}{2})(?=\p{Lu}\p{Ll})/gu, ' '))
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

const anyOf = (words: string) =>
  new RegExp(
    `(^| )(${folded(words)
      .replace(/\s*[,\n]\s*/g, '|')
      .replaceAll(' ', ' ?')})s?( |$)`,
  );

// The first that fits decides, so that "home loan" is a debt and "home insurance" a policy.
const groupWords: [AssetGroup, RegExp][] = [
  ['other', anyOf('loan to, lent, receivable, owed to me, owed to us')],
  ['bank', anyOf('offset, savings loan, savings and loan, debit')],
  ['liability', /^credit$|(^| )(visa|mastercard|amex|cc)( (card|gold|platinum|classic|signature))*$/],
  [
    'investment',
    /(^| )(fund of|debt|loan|mortgage) ((backed|mutual|index|bond) )*(funds?|etf|reit|securities)( |$)/,
  ],
  [
    'liability',
    anyOf(`loan, mortgage, debt, other liability, liability, liabilities, credit card, line of credit, overdraft, heloc, owed, payable, car finance
    kredit, baufinanzierung, kreditkarte, darlehen, hypothek, schulden, verbindlichkeiten, pret, emprunt, dette, hipoteca, prestamo, deuda
    credit immobilier, credit auto, credit conso, \\w+kredit, \\w+darlehen, passif, pasivo, passivo, tarjeta de credito
    cartao de credito, financiamento, emprestimo, divida, mutuo, prestito, hypotheek, lening, \\w*schuld
    (bo|bolig|bil|studie|hus)lån, skulder, gjeld, gæld, (asunto|auto|opinto)laina, kredyt, pożyczka, hypotéka, \\w*hitel, kredi kartı, kredisi, h?utang
    ипотека, кредит, долг, .*(ローン|負債|负债|贷款|房贷|车贷|대출|부채)`),
  ],
  [
    'insurance',
    anyOf(
      'insurance, assurance, policy, policies, annuity, whole life, versicherung, lebensversicherung, seguro',
    ),
  ],
  [
    'investment',
    anyOf(`investment, brokerage, stock, share, bond, etf, index fund, mutual fund, pension, retirement, portfolio, securities
    crypto, cryptocurrency, bitcoin, 401 k, 403 b, ira, roth, isa, sipp, rrsp, tfsa, superannuation, depot, aktien, fonds`),
  ],
  [
    'bank',
    anyOf(
      'bank, checking, chequing, saving, current account, deposit, depository, money market, girokonto, tagesgeld, festgeld, sparkonto, livret',
    ),
  ],
  [
    'property',
    anyOf(
      'property, properties, real estate, house, home, apartment, flat, condo, land, cottage, immobilie, immobilien, haus, wohnung, maison',
    ),
  ],
  ['cash', anyOf('cash, wallet, bargeld, especes, efectivo')],
  [
    'other',
    anyOf(
      'other asset, other, vehicle, car, boat, jewelry, jewellery, art, gold, collectible, auto, sonstige, sonstiges',
    ),
  ],
];

export function groupNamedBy(text: string): AssetGroup | undefined {
  const words = wordsOf(text).replace(/(^| )((no|without) (mortgage|loan|debt)|(mortgage|debt) free)/, '');
  return groupWords.find(([, pattern]) => pattern.test(words))?.[0];
}

const TOTAL =
  /(^| )(sub ?|grand )?(totals?|sum|summe|summa|suma|zwischensumme|gesamt(summe|wert|vermogen)?|totale|totaal|totalt|razem|yhteensa|osszesen|toplam|итого|net worth|net assets|合計|合计|总计|小計)( |$)/;
const AFTER_TOTAL =
  /^((net|all|assets?|liabilities|debts?|loans?|value|worth|balance|accounts?|bank|cash|investments?|property|insurance|retirement|savings|pensions?|mortgages?|credit|cards|real estate|liquid|current|fixed|short|long|term|other|of|in|general|eur|usd|gbp|chf) ?)*$/;

export const isNetWorth = (text: string): boolean =>
  /^((total )?net( ?(worth|assets|position|value|total|balance|wealth|equity))?|grand total|(netto|rein|gesamt)vermogen|patrimoine net|patrimonio (net+o|liquido))$/.test(
    wordsOf(text),
  );

/** The word by itself, in any language. */
export const isPlainTotal = (text: string): boolean =>
  wordsOf(text).replace(TOTAL, '+') === '+' && !/^(sub|zwischen|小)/.test(wordsOf(text));

const CHANGE =
  /^((monthly|yearly|annual|net) )?(change|growth|gain|difference|differenz|veranderung|variation|variacion)$/;

/** "Total assets" surely is one. "Total Bond Market" may be, if its amount agrees. */
export function totalIn(text: string): 'surely' | 'perhaps' | undefined {
  const words = wordsOf(text);
  if (isNetWorth(words) || CHANGE.test(words)) return 'surely';
  if (!TOTAL.test(words))
    return /^((home |house |property )?equity|balance|overall|net .*)$/.test(words) ? 'perhaps' : undefined;
  return AFTER_TOTAL.test(words.replace(TOTAL, ' ').trim()) ? 'surely' : 'perhaps';
}

const STATISTIC =
  /^((monthly|yearly|annual|net|gross|total|worth|my|mom|yoy|ytd|abs|growth|increase|return|income|salary|expenses|spending|interest|age|year|month|week|day|no) ?)+$|(^| )(change|gain|difference|diff)( |$)| (rate|goal|target|contributions?)$|^(goal|target|delta|contributions?)$/;

/** What people track beside their balances. A "Growth fund" and "Fixed income" are assets. */
export const isStatistic = (heading: string): boolean =>
  /(^|[^\d\s])\s*%/.test(heading) || STATISTIC.test(wordsOf(heading));

export const saysClosed = (text: string): boolean => /^(closed|sold|paid off)$/.test(wordsOf(text));

/** Such a name is a debt's, even if its kind is given as "Bank" or "Real estate". */
export const isPlainlyDebt = (name: string): boolean =>
  /^((home|house|student|personal) )?(mortgage|loan|credit card|heloc|hypothek|hipoteca)s?$/.test(
    wordsOf(name),
  );

export function yesOrNo(text: string): boolean | undefined {
  const words = wordsOf(text);
  if (/^(yes|y|true|1|x|l|ja|wahr|oui|vrai|si)$/.test(words) || groupNamedBy(text) === 'liability')
    return true;
  return /^(no|n|false|0|a|nein|falsch|non|faux|assets?)$/.test(words) ? false : undefined;
}
