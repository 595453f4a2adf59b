import orderBy from 'lodash/orderBy';
import { getAnyDate, isWrittenDate, parseDateCell } from './dateCell';
import { isHostname } from './textCells';

const MAX_WORD_COUNT = 30;
const LIST_MARKER = /^(?:[-*•]|\d+[.)])\s+/;
const WORD_SEPARATOR = /:?[\s,;|"()[\]=]+/;
// The number in "$12", "12 EUR" or "2 years" would be read as a day or a year.
const QUANTITY =
  /[$€£¥] ?\d[\d.]*|[ (]\d{1,3}(?:[.,]\d\d)? ?(?:[$€£¥]|(?:usd|eur|gbp|years?|days?)\b)(?! ?\d)/gi;
const MONTH_AND_DAY = /^\s*[a-z]{3,9}\.? \d\d?(?:st|nd|rd|th)?$/i;
const LEADING_YEAR = /^ ?\d{4}(?:\s|$)/;

/** Finds the dates of one word ("2027-03-04") or three ("4 March 2027") in `words`. */
const findDates = (words: string[]): string[] => {
  const dates: string[] = [];
  let pendingWords: string[] = [];
  for (const word of words) {
    pendingWords = [...pendingWords.slice(-2), word];
    const candidate = LEADING_YEAR.test(word) ? pendingWords.join(' ') : word;
    if (isWrittenDate(candidate)) {
      dates.push(candidate);
      pendingWords = [];
    }
  }
  return dates;
};

/** Splits a typed line that starts or ends with a name into that name and its dates. */
export const splitPastedLine = (line: string): string[] => {
  const words = line
    .trim()
    .replace(LIST_MARKER, '')
    .replace(QUANTITY, ' ')
    .split(WORD_SEPARATOR, MAX_WORD_COUNT)
    .filter(Boolean);
  const isNameLast = words.findIndex(isHostname) === words.length - 1;
  const name = (isNameLast ? words.pop() : words.shift()) ?? '';
  const remainder = words.join(' ');
  const dates = isWrittenDate(remainder) ? [remainder] : findDates(words);
  const hasSeveralRecords = dates.length > 1 && words.some(isHostname);
  if (dates.length === 0 || hasSeveralRecords) {
    return isHostname(name) ? [name, remainder] : [line];
  }
  // Latest first, so that the expiry date is in the same column on every line.
  return [
    name,
    ...orderBy(dates, date => getAnyDate(parseDateCell(date)), 'desc'),
  ];
};

/** Rejoins an unquoted "Mar 4, 2027" that the comma delimiter split in two. */
export const joinSplitDates = (cells: string[]): string[] => {
  const isSplitAfter = (index: number): boolean =>
    MONTH_AND_DAY.test(cells[index] ?? '') &&
    LEADING_YEAR.test(cells[index + 1] ?? '');
  return cells
    .map((cell, index) =>
      isSplitAfter(index) ? `${cell},${cells[index + 1]}` : cell,
    )
    .filter((_, index) => !isSplitAfter(index - 1));
};
