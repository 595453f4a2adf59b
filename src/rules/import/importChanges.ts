import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import type { Domain } from '../../types/domain';
import type {
  ImportEntry,
  ImportPreview,
  DuplicateEntry,
  ImportField,
  OverwritePolicy,
} from '../../types/import';
import { formatDate } from '../../utils/formatDate';
import { FIELD_LABELS, FIELDS } from '../domainFields';
import { formatMoney } from '../money';
import { formatExcerpt } from './formatExcerpt';
import { resolveDuplicate } from './importPlan';

const formatValue = (domain: Domain, field: ImportField): string => {
  const value = domain[field] ?? '';
  if (typeof value === 'boolean') {
    return value ? 'on' : 'off';
  }
  if (typeof value === 'number') {
    return formatMoney(value, domain.currency);
  }
  const text = Array.isArray(value) ? value.join(', ') : value;
  const isDate = field === 'expiryDate' || field === 'registrationDate';
  return isDate && text ? formatDate(text) : formatExcerpt(text) || 'none';
};

const formatChange = (
  before: Domain,
  after: Domain,
  field: ImportField,
): string => {
  const oldText = formatValue(before, field);
  const newText = formatValue(after, field);
  // The excerpts are equal when long text differs only after the truncation.
  return oldText === newText
    ? `${FIELD_LABELS[field]} changed`
    : `${FIELD_LABELS[field]} ${oldText} → ${newText}`;
};

/** One user-facing line for each field that `policy` changes, or "No differences". */
export const listImportChanges = (
  entry: DuplicateEntry,
  policy: OverwritePolicy,
): string[] => {
  const before = entry.existing;
  const after = resolveDuplicate(entry, policy);
  const hasCostLine = before.renewalCost !== after.renewalCost;
  const changes = FIELDS.filter(field => !isEqual(before[field], after[field]))
    // The cost line already shows the currency.
    .filter(field => field !== 'currency' || !hasCostLine)
    .map(field => formatChange(before, after, field));
  return changes.length > 0 ? changes : ['No differences'];
};

/** The entries that need attention come first. */
export const listPreviewEntries = (
  preview: ImportPreview,
  policy: OverwritePolicy,
): ImportEntry[] => {
  const [unchangedEntries, changedEntries] = partition(
    preview.duplicateEntries,
    entry => resolveDuplicate(entry, policy) === entry.existing,
  );
  return [
    ...preview.invalidEntries,
    ...changedEntries,
    ...preview.newEntries,
    ...unchangedEntries,
  ];
};
