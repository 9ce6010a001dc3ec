import { isCurrency } from '@organizer/core/money/currencies';
import { getCurrencies, getLocales, getNumberFormatSettings } from 'react-native-localize';

export const locale = getLocales()[0]?.languageTag ?? 'en-US';
export const decimalMark = getNumberFormatSettings().decimalSeparator;
export const localCurrency = getCurrencies().find(isCurrency) ?? 'USD';
