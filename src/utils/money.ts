import type { Money } from '@/api/schema';

import { parseDecimal } from './decimal';
import { decimalSeparator, languageTag } from './locale';

// ISO 4217 exponents other than 2. `Intl` has its own, which differ between phones.
const CURRENCIES_BY_DIGIT_COUNT = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};

// Constructing a format is slow on Hermes.
const formatCache = new Map<string, Intl.NumberFormat>();

function getFractionDigitCount(currency: string): number {
  return (
    ([0, 3, 4] as const).find((count) => CURRENCIES_BY_DIGIT_COUNT[count].includes(currency)) ?? 2
  );
}

function getCurrencyFormat(
  currency: string,
  digitCount = getFractionDigitCount(currency),
): Intl.NumberFormat {
  const key = `${currency}:${digitCount}`;
  const options = {
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  };
  const format =
    formatCache.get(key) ?? new Intl.NumberFormat(languageTag, { style: 'currency', ...options });
  formatCache.set(key, format);
  return format;
}

function convertToMajorUnits({ minorUnits, currency }: Money): number {
  return minorUnits / 10 ** getFractionDigitCount(currency);
}

export function formatMoney(money: Money): string {
  return getCurrencyFormat(money.currency).format(convertToMajorUnits(money));
}

/** For lists: leaves out a fraction of zeros. */
export function formatMoneyCompactly(money: Money): string {
  const majorUnits = convertToMajorUnits(money);
  return getCurrencyFormat(money.currency, Number.isInteger(majorUnits) ? 0 : undefined).format(
    majorUnits,
  );
}

/** The text of an amount field that holds `money`. */
export function formatMoneyInput(money: Money): string {
  return convertToMajorUnits(money)
    .toFixed(getFractionDigitCount(money.currency))
    .replace('.', decimalSeparator);
}

/** Returns null unless `text` is a number that `currency` can represent exactly. */
export function parseMoney(text: string, currency: string): Money | null {
  const decimal = parseDecimal(text, decimalSeparator);
  if (decimal === null) return null;
  const [whole = '', fraction = ''] = decimal.split('.');
  const digitCount = getFractionDigitCount(currency);
  const minorUnits = Number(whole + fraction.padEnd(digitCount, '0'));
  return fraction.length <= digitCount && Number.isSafeInteger(minorUnits)
    ? { minorUnits, currency }
    : null;
}
