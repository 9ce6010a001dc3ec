import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { bundledRates } from './bundled-rates';
import { converterTo } from './convert';
import { toDecimal, toDecimalText } from './decimal';
import { formatMoney } from './format';
import { readTypedAmount } from './typed-amount';

test.each([
  ['500000', 'KRW', 'en-US', '₩500,000'],
  ['463.872', 'LYD', 'en-US', 'LYD 463.872'],
  ['1200.50', 'HUF', 'en-US', 'HUF 1,200.50'],
  ['-1234.5', 'EUR', 'de-DE', '−1.234,50 €'],
  ['12345678', 'INR', 'en-IN', '₹1,23,45,678.00'],
  ['999999999999999.99', 'USD', 'en-US', '$999,999,999,999,999.99'],
  ['-0.004', 'USD', 'en-US', '$0.00'],
  ['1.005', 'USD', 'en-US', '$1.01'],
])('%s %s in %s reads %s', (amount, currency, locale, text) => {
  expect(formatMoney(toDecimal(amount), currency, locale).replace(/\s/g, ' ')).toBe(text);
});

test('an amount is right where Intl insists on the locale’s own digits, as on an iPhone', () => {
  class OwnDigits extends Intl.NumberFormat {
    constructor(locale, options) {
      super(locale, { ...options, numberingSystem: undefined });
    }
  }
  vi.stubGlobal('Intl', { NumberFormat: OwnDigits });
  onTestFinished(() => void vi.unstubAllGlobals());
  expect(formatMoney(toDecimal('1234.5'), 'USD', 'ar-EG')).toContain('1,234.50');
});

test('an amount survives being read and written', () => {
  const amounts = fc.bigInt(-(10n ** 33n), 10n ** 33n);
  fc.assert(
    fc.property(amounts, (amount) => toDecimal(toDecimalText(amount)) === amount),
    { seed: 1 },
  );
});

test('a missing rate is never 1, and neither USD nor the base currency needs one', () => {
  const thousand = toDecimal('1000');
  expect(converterTo('USD', { EUR: 0.92 })(thousand, 'JPY')).toBeNull();
  expect(converterTo('JPY', { EUR: 0.92 })(thousand, 'EUR')).toBeNull();
  expect(converterTo('JPY', {})(thousand, 'JPY')).toBe(thousand);
  expect(converterTo('EUR', { EUR: 0.92 })(thousand, 'USD')).toBe(toDecimal('920'));
});

test('rates are bundled for at least 140 currencies', () => {
  expect(Object.keys(bundledRates.rates).length).toBeGreaterThanOrEqual(140);
});

test.each([
  ['14,99', 'EUR', '.', '14.99'],
  ['14.99', 'EUR', ',', '14.99'],
  ['5,000', 'EUR', '.', '5000'],
  ['5.000', 'EUR', ',', '5000'],
  ['$ 1,234,567.8', 'USD', '.', '1234567.8'],
  ['1 234,50 EUR', 'EUR', '.', '1234.50'],
  ["12'345.00", 'CHF', '.', '12345.00'],
  ['1,23,456', 'INR', '.', '123456'],
  ['463.872', 'LYD', '.', '463.872'],
  ['KRW 500000', 'KRW', '.', '500000'],
  ['HUF 1200.50', 'HUF', '.', '1200.50'],
  ['0', 'USD', '.', '0'],
  ['1 200 zł', 'PLN', ',', '1200'],
  ['1.000,- €', 'EUR', ',', '1000'],
  ["CHF 12'500.–", 'CHF', '.', '12500'],
  ['40 eur', 'EUR', '.', '40'],
  ['$40', 'BBD', '.', '40'],
  ['١٬٢٥٠٫٥٠', 'EGP', '.', '1250.50'],
  ['১২৫০', 'BDT', '.', '1250'],
])('typing %s for %s with the local mark %s gives %s', (text, currency, mark, amount) => {
  expect(readTypedAmount(text, currency, mark)).toEqual({ amount, negative: false });
});

test.each(['-1.000,00 €', '(1,000.00)', '€−1000.00'])('%s is a thousand, owed', (text) => {
  expect(readTypedAmount(text, 'EUR', '.')).toEqual({ amount: '1000.00', negative: true });
});

test.each([
  ['', 'USD', 'Enter an amount'],
  ['12k', 'USD', 'Enter an amount'],
  ['80,-5', 'USD', 'Enter an amount'],
  ['1.2.3', 'USD', 'Enter an amount'],
  ['1.234', 'USD', 'could mean 1234 or 1.234'],
  ['1,234', 'KWD', 'could mean 1234 or 1.234'],
  ['10.5', 'JPY', 'JPY has no decimals'],
  ['100 GBP', 'USD', 'This says GBP'],
  ['€5,000', 'USD', 'This says EUR'],
  ['5000 $', 'EUR', 'This says USD'],
  ['C$5000', 'USD', 'This says CAD'],
  ['500 GBp', 'GBP', 'This says GBp'],
  ['₿2', 'USD', 'Leave out'],
  ['1'.repeat(16), 'USD', 'at most 15 digits'],
])('typing "%s" for %s is refused with its cause', (text, currency, cause) => {
  expect(readTypedAmount(text, currency, '.')).toEqual({ problem: expect.stringContaining(cause) });
});
