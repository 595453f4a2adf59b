import type { DecimalSeparator } from '../../../types/import';
import { getSymbolCurrencies, narrowCurrencies } from './currencySymbols';
import type { CurrencyCandidates } from './currencySymbols';
import { normalizeText } from './normalizeText';

/** The cell's amount under each decimal separator with which it is valid. */
export type AmountCandidates = Partial<Record<DecimalSeparator, number>>;

interface CostCell {
  amounts: AmountCandidates;
  currencies: CurrencyCandidates;
}

const UNREADABLE_COST: CostCell = { amounts: {}, currencies: [] };
const MAX_CELL_LENGTH = 40;

const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?e[+-]?\d+$/i;
const FREE = /^(?:free|gratis|gratuit|kostenlos)$/;
const YEARLY_SUFFIX =
  /(?:(?:\/|per|pro|par|por| a) ?(?:y|yr|year|annum|jahr|jaar|an|ano|anno|rok|год|年)| p\.?a| yearly| annually)\.?$/;
const TWO_DECIMALS = /[.,]\d\d$/;
// As in "12,-" and "Rs. 799".
const OMITTED_CENTS_OR_ABBREVIATION_DOT = /[.,][-–]+|([a-zа-я])\./g;
const NUMBER_WITH_AFFIXES = /^([^\d.,-]*)(-?[.,]?\d(?:[\d.,'’ ]*\d)?)(\D*)$/;
// Two-digit groups are the Indian numbering system.
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(-?(?:\d*|[1-9]\d{0,2}(?:,\d\d)*(?:[,'’ ]\d{3})+))(?:\.(\d+))?$/,
  ',': /^(-?(?:\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+))(?:,(\d+))?$/,
};

const parseNumber = (
  text: string,
  separator: DecimalSeparator,
): number | undefined => {
  const match = NUMBER_PATTERNS[separator].exec(text);
  return match
    ? Number(`${match[1].replace(/[^\d-]/g, '')}.${match[2] ?? 0}`)
    : undefined;
};

export const parseCostCell = (cell: string): CostCell => {
  if (cell.length > MAX_CELL_LENGTH) {
    return UNREADABLE_COST;
  }
  if (SCIENTIFIC_NOTATION.test(cell)) {
    const amount = Number(cell.replace(',', '.'));
    return { amounts: { '.': amount, ',': amount }, currencies: [] };
  }
  const match = NUMBER_WITH_AFFIXES.exec(
    normalizeText(cell)
      .replace(FREE, '0')
      .replace(YEARLY_SUFFIX, '')
      .replace(OMITTED_CENTS_OR_ABBREVIATION_DOT, '$1'),
  );
  if (!match) {
    return UNREADABLE_COST;
  }
  const [, prefix, digits, suffix] = match;
  const prefixCurrencies = getSymbolCurrencies(prefix.trim());
  const suffixCurrencies = getSymbolCurrencies(suffix.trim());
  // Any other text can change the meaning, as in "2k" or "1.50/month".
  if (!prefixCurrencies || !suffixCurrencies) {
    return UNREADABLE_COST;
  }
  return {
    amounts: { '.': parseNumber(digits, '.'), ',': parseNumber(digits, ',') },
    currencies: narrowCurrencies(prefixCurrencies, suffixCurrencies),
  };
};

export const isCost = (cell: string): boolean =>
  Object.values(parseCostCell(cell).amounts).some(
    amount => amount !== undefined,
  );

/** False for a bare number, which can also be a year, a count or a switch. */
export const isFormattedCost = (cell: string): boolean =>
  isCost(cell) &&
  (TWO_DECIMALS.test(cell) || parseCostCell(cell).currencies.length > 0);
