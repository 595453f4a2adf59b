import { FIELD_LABELS } from '../domainFields';

export const BYTE_ORDER_MARK = '\ufeff';

// Also matches text that is already escaped, which makes escaping reversible.
const FORMULA_START = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** A spreadsheet shows a cell that starts with an apostrophe as text. */
export const escapeFormula = (text: string): string =>
  FORMULA_START.test(text) ? `'${text}` : text;

export const unescapeFormula = (cell: string): string =>
  cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;

/** Joins with ";". A backslash escapes a semicolon or a backslash inside a tag. */
export const joinTags = (tags: string[]): string =>
  tags.map(tag => tag.replace(/[\\;]/g, '\\$&')).join(';');

export const splitTags = (cell: string): string[] =>
  (cell.match(/(?:\\[\\;]|[^;])+/g) ?? []).map(tag =>
    tag.replace(/\\([\\;])/g, '$1'),
  );

const LOWER_CASE_HEADER = Object.values(FIELD_LABELS).join().toLowerCase();

/** Also true when the user has appended columns to an export. */
export const isExportHeader = (cells: string[] | null): boolean =>
  cells !== null && cells.join().toLowerCase().startsWith(LOWER_CASE_HEADER);
