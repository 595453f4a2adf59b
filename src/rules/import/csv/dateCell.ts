import type { IsoDate } from '../../../types/domain';
import type { DateOrder } from '../../../types/import';
import { addDays } from '../../../utils/isoDate';
import { findMonth } from './monthNames';
import { normalizeText } from './normalizeText';

/** The cell's date under each order in which it is valid. */
type DateCandidates = Partial<Record<DateOrder, IsoDate>>;

const MAX_CELL_LENGTH = 80;
// The first domains were registered in 1985.
const MIN_TWO_DIGIT_YEAR_IN_1900S = '85';
const MIN_NUMERIC_DATE = '1985-01-01';
const MAX_NUMERIC_DATE = '2099-12-31';
const SPREADSHEET_EPOCH = '1899-12-30';

const DELIMITER_OR_HOSTNAME = /[;|\t@]|[a-z]\.[a-z]{2}|\.[a-z]{2,}$/;
const TIME_OR_REMARK =
  /\d\d?:\d\d(?::\d\d(?:[.,]\d+)?)?(?:[a-z ]*[+-]\d\d?(?::?\d\d)?)?|\(.*\)/g;
// As in "24.3.2027 12.30" and "24/03/2027 à 12h30".
const YEAR_AND_COLONLESS_TIME = /(\d{4})[a-z, ]* \d\d?[.h]\d\d(?:\.\d\d)?$/;
const THREE_NUMBERS = /\d[-–/. ]+\d\d?[-–/. ]+\d|\d{4} ?[年년]/;
const COMPACT_DATE = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:t?\d{6}z?)?$/;
const SERIAL_DATE = /^\d{5}(?:[.,]\d+)?$/;
const UNIX_TIMESTAMP = /^(\d{9,10})(?:\d{3}|\.\d+)?$/;

const expandYear = (year: string): string =>
  year.length === 2
    ? `${year >= MIN_TWO_DIGIT_YEAR_IN_1900S ? 19 : 20}${year}`
    : year;

const createDate = (
  year: string,
  month: string,
  day: string,
): IsoDate | undefined => {
  const date = `${expandYear(year)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const isValid =
    date.length === 10 &&
    date[4] === '-' &&
    new Date(date).getUTCDate() === Number(day);
  return isValid ? date : undefined;
};

const createUnambiguous = (date: IsoDate | undefined): DateCandidates => ({
  dayFirst: date,
  monthFirst: date,
  yearFirst: date,
});

const parseThreeNumbers = ([first, second, third]: string[]): DateCandidates =>
  first.length === 4
    ? createUnambiguous(createDate(first, second, third))
    : {
        dayFirst: createDate(third, second, first),
        monthFirst: createDate(third, first, second),
        yearFirst: createDate(first, second, third),
      };

const parseNamedMonth = (
  text: string,
  [first, second]: string[],
): DateCandidates => {
  const isYearFirst = first.length === 4;
  const [year, day] = isYearFirst ? [first, second] : [second, first];
  // A number after "March 2027" is not its day.
  const month = findMonth(isYearFirst ? text.slice(text.indexOf(year)) : text);
  return month ? createUnambiguous(createDate(year, String(month), day)) : {};
};

/** Ignores a time and its zone, so that the calendar day stays as written. */
const parseWrittenDate = (cell: string): DateCandidates => {
  if (cell.length > MAX_CELL_LENGTH) {
    return {};
  }
  const text = normalizeText(cell)
    .replace(TIME_OR_REMARK, '')
    .replace(YEAR_AND_COLONLESS_TIME, '$1')
    .trim();
  const numbers = text.match(/\d+/g);
  if (!numbers || DELIMITER_OR_HOSTNAME.test(text)) {
    return {};
  }
  if (numbers.length === 3 && THREE_NUMBERS.test(text)) {
    return parseThreeNumbers(numbers);
  }
  const compactMatch = COMPACT_DATE.exec(text);
  if (compactMatch) {
    return parseThreeNumbers(compactMatch.slice(1));
  }
  return numbers.length === 2 ? parseNamedMonth(text, numbers) : {};
};

/** Reads a spreadsheet serial date, or a Unix timestamp as its day in UTC. */
const parseNumericDate = (cell: string): IsoDate | undefined => {
  if (SERIAL_DATE.test(cell)) {
    return addDays(SPREADSHEET_EPOCH, parseInt(cell, 10));
  }
  const seconds = UNIX_TIMESTAMP.exec(cell)?.[1];
  return seconds && new Date(Number(seconds) * 1000).toISOString().slice(0, 10);
};

export const parseDateCell = (cell: string): DateCandidates => {
  const date = parseNumericDate(cell);
  return date && date >= MIN_NUMERIC_DATE && date <= MAX_NUMERIC_DATE
    ? createUnambiguous(date)
    : parseWrittenDate(cell);
};

/** One of the possible dates, for recognising and ranking cells; never stored. */
export const getAnyDate = (candidates: DateCandidates): IsoDate | undefined =>
  candidates.dayFirst ?? candidates.monthFirst ?? candidates.yearFirst;

/** False for serial dates and timestamps, which look like any id or price. */
export const isWrittenDate = (cell: string): boolean =>
  getAnyDate(parseWrittenDate(cell)) !== undefined;
