/** Of Arabic, Persian, Devanagari, Bengali, Thai, Burmese and full-width digits, which keypads type in those languages. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10];

const westernForms = new Map([
  ...ZEROS.flatMap((zero) =>
    Array.from({ length: 10 }, (_, digit) => [String.fromCharCode(zero + digit), String(digit)] as const),
  ),
  ...Object.entries({ '٫': '.', '．': '.', '٬': '', '，': ',' }),
]);

export const withWesternDigits = (text: string): string =>
  text.replace(/[^ -~]/g, (character) => westernForms.get(character) ?? character);
