// What an XLSX file holds besides its sheets, as ECMA-376 lays it out.
const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
export const MAIN_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;

/** Places in the list of styles. Amounts with one to four decimals follow the whole one. */
export const styles = { plain: 0, heading: 1, text: 2, date: 3, wholeAmount: 4 };
const FORMATS = [
  'General',
  '@',
  '@',
  'yyyy-mm-dd',
  '#,##0',
  '#,##0.0',
  '#,##0.00',
  '#,##0.000',
  '#,##0.0000',
];
const FIRST_OWN_FORMAT = 164;

/** Control characters are not allowed in XML, and travel as _x0001_. Text that looks so already is escaped too. */
export const xmlText = (text: string): string =>
  text
    .replace(
      /_(?=x[0-9a-f]{4}_)|[^\t\n -\ufffd]/gi,
      (unit) => `_x${unit.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    )
    .replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

const each = <T>(items: T[], write: (item: T, index: number) => string) => items.map(write).join('');

const relationsTo = (targets: [type: string, path: string][]) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
    ${each(targets, ([type, path], index) => `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${path}"/>`)}
  </Relationships>`;

const STYLE_SHEET = `<styleSheet xmlns="${MAIN_NAMESPACE}">
  <numFmts>${each(FORMATS, (code, index) => `<numFmt numFmtId="${FIRST_OWN_FORMAT + index}" formatCode="${code}"/>`)}</numFmts>
  <fonts>${each(['', '<b/>'], (weight) => `<font>${weight}<sz val="11"/><name val="Calibri"/></font>`)}</fonts>
  <fills>${each(['none', 'gray125'], (pattern) => `<fill><patternFill patternType="${pattern}"/></fill>`)}</fills>
  <borders><border/></borders>
  <cellStyleXfs><xf/></cellStyleXfs>
  <cellXfs>${each(FORMATS, (_, index) => `<xf numFmtId="${FIRST_OWN_FORMAT + index}" fontId="${Number(index === styles.heading)}" applyNumberFormat="1" applyFont="1"/>`)}</cellXfs>
</styleSheet>`;

/** By path. The sheets belong at xl/worksheets/sheet1.xml and onward. */
export function workbookParts(sheetNames: string[]): Record<string, string> {
  const parts = sheetNames.map((_, index): [string, string] => [
    'worksheet',
    `worksheets/sheet${index + 1}.xml`,
  ]);
  parts.push(['styles', 'styles.xml']);
  return {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      ${each([['sheet.main', 'workbook.xml'], ...parts], ([type, path]) => `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`)}
    </Types>`,
    '_rels/.rels': relationsTo([['officeDocument', 'xl/workbook.xml']]),
    'xl/_rels/workbook.xml.rels': relationsTo(parts),
    'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONS}">
      <bookViews><workbookView/></bookViews>
      <sheets>${each(sheetNames, (name, index) => `<sheet name="${xmlText(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`)}</sheets>
    </workbook>`,
    'xl/styles.xml': STYLE_SHEET,
  };
}
