import { limits } from '../limits';
import { isCurrency } from '../money/currencies';
import { currencyNamedBy, namesCurrency } from './currencies';
import { monthCalled } from './dates';

/** What a heading or a title says about the amounts below it. */
export interface Unit {
  currency?: string;
  scale?: bigint;
}

const scales = new Map(
  Object.entries({
    'k tsd thousand thousands 000 000s tkr tys тыс 千 천': 1_000n,
    '万 萬 만': 10_000n,
    'lakh lakhs lac lacs': 100_000n,
    'm mn mio million millions mkr mln млн juta 百万 백만': 1_000_000n,
    'crore crores 千万 천만': 10_000_000n,
    '億 亿 억': 100_000_000n,
  }).flatMap(([words, scale]) => words.split(' ').map((word) => [word, scale] as const)),
);

export const scaleNamedBy = (word: string): bigint | undefined =>
  word ? scales.get(word.toLowerCase().replace('.', '')) : undefined;

/** "k€", "TEUR" and "万円" are two words each, and "US dollars" is one. "MARS" is no million pesos. */
const wordsIn = (text: string): string[] =>
  text
    .replace(
      /\b([a-z]+ (?:dollar|franc|pound|rupee|peso))s\b/gi,
      (words, name) => currencyNamedBy(name, '') ?? words,
    )
    .replace(/\b([kKTM])(\p{Sc}|[A-Z]{3}\b)/gu, (word, prefix, sign) =>
      sign.length === 1 || (isCurrency(sign) && !monthCalled(word))
        ? `${prefix.replace('T', 'k')} ${sign}`
        : word,
    )
    .replace(/([百백千천]?[万萬만]|[千천億亿억])([円元원])/g, ' $1 $2')
    .match(/[A-Z]{0,2}\p{Sc}|\p{L}+|\d([\d., ]*\d)?s?/gu) ?? [];

/** "Bob" and "Ron" are people, though their letters spell a code. */
const currencyAmong = (words: string[], likely: string) =>
  words
    .filter((word) => !/^([A-Za-z]?|Bob|Ron|[Aa]ll|ALL|[Tt]op|TOP)$/.test(word))
    .map((word) => currencyNamedBy(word, likely))
    .find(Boolean);

/** From "Value (EUR)", "Value ($000)" or "Balance, in millions". */
export function unitInHeading(heading: string, likely: string): Unit {
  const words = wordsIn(heading);
  return {
    currency: currencyAmong([...words.filter(isCurrency), ...words], likely),
    scale: words.map(scaleNamedBy).find(Boolean),
  };
}

/** From "Savings (EUR)" or "Savings in £". The rest of a name is no unit, though "401(k)" looks like one. */
export function unitInName(name: string, likely: string): Unit {
  const [, inBrackets, atEnd] =
    /[([](?:in )?([A-Za-z]{3}|\S{0,2}\p{Sc})[)\]]|[ _]([A-Z]{3}|eur|usd|gbp|chf|\S{0,2}\p{Sc})$/u.exec(
      name,
    ) ?? [];
  return { currency: currencyAmong([inBrackets ?? atEnd ?? ''], likely) };
}

const UNIT_FOLLOWS = /(\(|\b(?:in|en|i|currency)\b)|^|:| [-–] /gi;

/** From "All amounts in EUR", "Net worth (£000)", "Currency: CHF" or "£'000". */
export function unitInTitle(title: string, likely: string): Unit {
  const plain = title
    .slice(-limits.lineLength)
    .normalize('NFKC')
    .replace(/401 ?\(k\)/gi, '401k');
  for (const { index, 0: mark, 1: announcement } of plain.matchAll(UNIT_FOLLOWS)) {
    const note = plain.slice(index + mark.length);
    const rest = wordsIn(note).filter(
      (word) => !/^(all|amounts|figures|values|in|of)$/i.test(word) && !scaleNamedBy(word),
    );
    const isAllUnit = rest.every(namesCurrency) && new Set(rest.filter(isCurrency)).size < 2;
    // "Owner: M" is no million, and "Country: FR" no franc.
    const isPlain = /\p{Sc}|\p{Lo}|000|thousands|millions/iu.test(note) || rest.some(isCurrency);
    if (isAllUnit && (announcement || isPlain)) return unitInHeading(note, likely);
  }
  return {};
}

/** As "Figures in $000s unless noted" does, and "The road to 1 million" does not. */
export const mentionsScale = (title: string): boolean =>
  wordsIn(title).some(
    (word, place, words) =>
      !/^[a-z]$/i.test(word) &&
      scaleNamedBy(word) &&
      !/^(\d[\d.,]{0,2}|a|one|first)$/i.test(words[place - 1] ?? ''),
  );
