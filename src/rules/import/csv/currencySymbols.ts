import currencyCodes from 'currency-codes';
import { normalizeText } from './normalizeText';

/** The ISO 4217 codes that a symbol can stand for; empty when there is no symbol. */
export type CurrencyCandidates = string[];

const SYMBOLS_BY_CURRENCIES = {
  'USD CAD AUD NZD SGD HKD MXN ARS CLP COP TWD': '$',
  'JPY CNY': '¥',
  'SEK NOK DKK ISK': 'kr',
  USD: 'US$ $US',
  CAD: 'C$ CA$ $CA',
  AUD: 'A$ AU$',
  NZD: 'NZ$',
  SGD: 'S$',
  HKD: 'HK$',
  MXN: 'MX$',
  TWD: 'NT$',
  BRL: 'R$',
  EUR: '€ euros',
  GBP: '£',
  CHF: 'Fr SFr',
  JPY: '円 JP¥',
  CNY: '元 CN¥ RMB',
  KRW: '₩ 원',
  INR: '₹ Rs',
  IDR: 'Rp',
  MYR: 'RM',
  RUB: '₽ руб р',
  UAH: '₴ грн',
  PLN: 'zł',
  CZK: 'Kč',
  HUF: 'Ft',
  RON: 'lei',
  TRY: '₺ TL',
  ILS: '₪ NIS',
  THB: '฿',
  VND: '₫',
  PHP: '₱',
  NGN: '₦',
};

const CURRENCIES_BY_SYMBOL = new Map<string, CurrencyCandidates>();
for (const { code, currency: name } of currencyCodes.data) {
  CURRENCIES_BY_SYMBOL.set(normalizeText(code), [code]);
  CURRENCIES_BY_SYMBOL.set(normalizeText(name), [code]);
}
for (const [codes, symbols] of Object.entries(SYMBOLS_BY_CURRENCIES)) {
  for (const symbol of normalizeText(symbols).split(' ')) {
    CURRENCIES_BY_SYMBOL.set(symbol, codes.split(' '));
  }
}

// As in "USD" and "USD ($)".
const CODE_WITH_REMARK = /^([a-z]{3})(?: ?\(.*\))?$/i;
// These codes are also English words.
const IGNORED_HEADER_WORDS = ['all', 'top'];
// The header's language tells which currency "¥" is.
const JAPANESE_COST_HEADER = /料金|価格|金額/;
const CHINESE_COST_HEADER = /[价费额]/;

/** `symbol` is a normalised symbol, code or name. Returns undefined if it is unknown. */
export const getSymbolCurrencies = (
  symbol: string,
): CurrencyCandidates | undefined =>
  symbol === '' ? [] : CURRENCIES_BY_SYMBOL.get(symbol);

/** Narrows `primary` to the codes that `secondary` shares, as in "$" and "CAD". */
export const narrowCurrencies = (
  primary: CurrencyCandidates,
  secondary: CurrencyCandidates,
): CurrencyCandidates => {
  if (primary.length === 0) {
    return secondary;
  }
  const sharedCodes = secondary.filter(code => primary.includes(code));
  return sharedCodes.length > 0 ? sharedCodes : primary;
};

/** Reads a currency column's cell. Three unknown letters are a code, as in the schema. */
export const parseCurrencyCell = (
  cell: string,
): CurrencyCandidates | undefined => {
  const code = CODE_WITH_REMARK.exec(cell)?.[1];
  const currencies = getSymbolCurrencies(normalizeText(code ?? cell));
  return currencies ?? (code ? [code.toUpperCase()] : undefined);
};

/** Finds the currency in a header such as "Price (EUR)" or "costUSD". */
export const findHeaderCurrencies = (header: string): CurrencyCandidates =>
  normalizeText(header.replace(/([a-z])([A-Z$€£])/g, '$1 $2'))
    .split(/[\s()[\]_/,.:-]+/)
    .filter(word => !IGNORED_HEADER_WORDS.includes(word))
    .map(word => getSymbolCurrencies(word) ?? [])
    .reduce(narrowCurrencies, []);

/** The currencies that resolve a shared symbol under `header`, in order of preference. */
export const getPreferredCurrencies = (
  header: string,
  defaultCurrency: string,
): string[] => [
  ...(JAPANESE_COST_HEADER.test(header) ? ['JPY'] : []),
  ...(CHINESE_COST_HEADER.test(header) ? ['CNY'] : []),
  defaultCurrency,
  'USD',
];
