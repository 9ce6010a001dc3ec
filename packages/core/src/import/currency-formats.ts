import { namesCurrency } from './currencies';

// A workbook keeps the £ of £1,200 in the cell's format, which the reading library does not hand out.
// So it is written behind the number first, where the library's `parseNumber` sees it.

/** By the language id in a format such as [$$-1009]. */
const dollarsAndYen: Record<string, string> = {
  '$-409': 'USD',
  '$-1009': 'CAD',
  '$-C0C': 'CAD',
  '$-C09': 'AUD',
  '$-1409': 'NZD',
  '¥-804': 'CNY',
};

const attribute = (tag: string, name: string) => new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];

function signIn(format: string): string | undefined {
  const [, tagged] = /\[\$([^\]-][^\]]*)\]/.exec(format) ?? [];
  const literal = format.split(/(?<!&quot);/)[0]?.replace(/\[.*?\]|&quot;|[_*].|[\\\s#0?.,()-]/g, '');
  const sign = tagged ? (dollarsAndYen[tagged.toUpperCase()] ?? tagged.replace(/-.*/, '')) : literal;
  return sign && !/[<>&]/.test(sign) && namesCurrency(sign) ? sign : undefined;
}

/** By the style's place. */
function signsIn(styles: string): (string | undefined)[] {
  const formats = new Map(
    (styles.match(/<(\w+:)?numFmt\s[^<]*/g) ?? []).map((tag) => [
      attribute(tag, 'numFmtId'),
      signIn(attribute(tag, 'formatCode') ?? ''),
    ]),
  );
  const cellStyles = styles.split(/<\/?(?:\w+:)?cellXfs/)[1] ?? '';
  return (cellStyles.match(/<(\w+:)?xf\b[^<]*/g) ?? []).map((tag) => formats.get(attribute(tag, 'numFmtId')));
}

const CELL_UP_TO_VALUE =
  /(<(?:\w+:)?c\s[^<>]*[^/<>])>(?:<(?:\w+:)?f\b[^<]*(?:<\/(?:\w+:)?f>)?)?<(?:\w+:)?v>[^<]+/g;

/** Gives what turns `1200` into `1200 £` in a sheet's XML. */
export function currenciesShownBy(styles: string): (xml: string) => string {
  const signs = signsIn(styles);
  const shown = (cell: string, tag: string) => {
    const sign = !/\st="(?!n")/.test(tag) && signs[Number(/\ss="(\d+)"/.exec(tag)?.[1] ?? 0)];
    return sign ? `${cell} ${sign}` : cell;
  };
  return (xml) => (signs.some(Boolean) ? xml.replace(CELL_UP_TO_VALUE, shown) : xml);
}
