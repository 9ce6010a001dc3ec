import { expect, test } from 'vitest';
import { asTypedDate, readTypedDate } from './typed-date';

test.each([
  ['2026-03-04', 'de-DE', '2026-03-04'],
  ['3/4/2026', 'en-US', '2026-03-04'],
  ['3/4/2026', 'en-GB', '2026-04-03'],
  ['3/4/2026', 'ar-EG', '2026-04-03'],
  ['٣/٤/٢٠٢٦', 'ar-EG', '2026-04-03'],
  ['31.3.26', 'en-US', '2026-03-31'],
  ['3/31/98', 'en-GB', '1998-03-31'],
  ['March 1st, 2026', 'en-GB', '2026-03-01'],
  ['4. März 2026', 'de-DE', '2026-03-04'],
  ['4 de marzo de 2026', 'es-ES', '2026-03-04'],
  ['2026年3月4日', 'ja-JP', '2026-03-04'],
  ['Today ', 'en-US', '2027-01-06'],
  ['yesterday', 'de-DE', '2027-01-05'],
  ['30 Feb 2026', 'en-US', null],
  ['March 2026', 'en-US', null],
  ['1/2/202', 'en-US', null],
  ['', 'en-US', null],
])('"%s" in %s is %s', (text, locale, date) => {
  expect(readTypedDate(text, locale, '2027-01-06')).toBe(date);
});

test.each(['en-US', 'de-DE', 'ja-JP', 'ar-EG', 'th-TH', 'fa-IR'])(
  'a date written for %s reads back the same',
  (locale) => {
    expect(readTypedDate(asTypedDate('2026-03-04', locale), locale, '2027-01-06')).toBe('2026-03-04');
  },
);
