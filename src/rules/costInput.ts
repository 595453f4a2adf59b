import * as z from 'zod';
import { costSchema } from './domainSchema';

const PLAIN_AMOUNT = /^-?(?:\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED_AMOUNT = /^\d{1,3}(?:,\d{3})+(?:\.\d*)?$/;
const DOT_GROUPED_AMOUNT = /^\d{1,3}(?:\.\d{3})+(?:,\d*)?$/;
// In "1,299" and "1.299" the separator can mark thousands or decimals.
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Returns NaN if `text` is not an amount. */
const parseAmount = (text: string): number => {
  if (PLAIN_AMOUNT.test(text)) {
    return Number(text.replace(',', '.'));
  }
  if (COMMA_GROUPED_AMOUNT.test(text)) {
    return Number(text.replaceAll(',', ''));
  }
  return DOT_GROUPED_AMOUNT.test(text)
    ? Number(text.replaceAll('.', '').replace(',', '.'))
    : NaN;
};

/** Converts the text of a cost field to a cost. Empty text means no cost. */
export const costInputSchema = z
  .string()
  .overwrite(text => text.replace(/\s/g, ''))
  .refine(
    text => !AMBIGUOUS_AMOUNT.test(text),
    'Leave out the separator, or use two decimals',
  )
  .transform(text => (text === '' ? null : parseAmount(text)))
  .pipe(costSchema.nullable());

export const formatCostInput = (cost: number | null): string => {
  if (cost === null) {
    return '';
  }
  return Number.isInteger(cost) ? String(cost) : cost.toFixed(2);
};
