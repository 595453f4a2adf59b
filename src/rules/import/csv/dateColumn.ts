import dayjs from 'dayjs';
import memoize from 'lodash/memoize';
import type { IsoDate } from '../../../types/domain';
import type { CsvImportOptions, DateOrder } from '../../../types/import';
import { addYears, toIsoDate } from '../../../utils/isoDate';
import { narrowFormats, resolveColumn } from './columnFormat';
import type { SourceColumn, ValuesOrQuestion } from './columnFormat';
import { parseDateCell } from './dateCell';

const TWO_DIGIT_PARTS = /(?:^|[^\d:])\d\d[-/.]\d\d?[-/.]\d\d?(?!\d)/;
// As in "Expiry (DD/MM/YYYY)".
const HEADER_FORMATS: Record<DateOrder, RegExp> = {
  dayFirst: /dd.mm.yy/i,
  monthFirst: /mm.dd.yy/i,
  yearFirst: /yy.mm.dd/i,
};
// A registration lasts at most ten years.
const MAX_YEARS_AHEAD = 10;
const MAX_YEARS_EXPIRED = 2;

/**
 * "27/03/04" may start with the year. That order is considered only if it gives
 * at least as many plausible expiry dates as the other two.
 */
export const getPossibleDateOrders = (
  expiryCells: string[],
  now: Date,
): DateOrder[] => {
  const today = toIsoDate(now);
  const minDate = addYears(today, -MAX_YEARS_EXPIRED);
  const maxDate = addYears(today, MAX_YEARS_AHEAD);
  const candidates = expiryCells
    .filter(cell => TWO_DIGIT_PARTS.test(cell))
    .map(parseDateCell);
  const countPlausible = (order: DateOrder): number =>
    candidates.filter(
      ({ [order]: date }) => date && date >= minDate && date <= maxDate,
    ).length;

  const orders: DateOrder[] = ['dayFirst', 'monthFirst'];
  return countPlausible('yearFirst') >=
    Math.max(1, ...orders.map(countPlausible))
    ? [...orders, 'yearFirst']
    : orders;
};

export const readDateColumn = (
  { index, label, cells }: SourceColumn,
  possibleOrders: DateOrder[],
  { dateOrder }: CsvImportOptions,
): ValuesOrQuestion<IsoDate | undefined> => {
  // Domains bought together share their dates.
  const candidates = cells.map(memoize(parseDateCell));
  const orders = narrowFormats(candidates, possibleOrders);
  const chosenOrder =
    dateOrder?.[index] ??
    orders.find(order => HEADER_FORMATS[order].test(label));
  return resolveColumn(
    candidates,
    chosenOrder ? [chosenOrder] : orders,
    (rowIndex, alternatives) => ({
      text: `Which date is ${cells[rowIndex]} in “${label}”?`,
      answers: alternatives.map(({ format, value }) => ({
        label: dayjs(value).format('D MMMM YYYY'),
        choices: { dateOrder: { ...dateOrder, [index]: format } },
      })),
    }),
  );
};
