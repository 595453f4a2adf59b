import Papa from 'papaparse';
import type { Domain, DomainFields } from '../../types/domain';
import { FIELD_LABELS, FIELDS } from '../domainFields';
import { BYTE_ORDER_MARK, escapeFormula, joinTags } from './csvFormat';

const formatCell = (value: DomainFields[keyof DomainFields]): string | null => {
  switch (typeof value) {
    case 'string':
      return escapeFormula(value);
    case 'boolean':
      return value ? 'Yes' : 'No';
    case 'number':
      return value.toFixed(2);
    default:
      return value && escapeFormula(joinTags(value));
  }
};

export const formatCsvExport = (domains: Domain[]): string => {
  const header = FIELDS.map(field => FIELD_LABELS[field]);
  const rows = domains.map(domain =>
    FIELDS.map(field => formatCell(domain[field])),
  );
  // Without the byte order mark, Excel decodes the file as a legacy code page.
  return `${BYTE_ORDER_MARK}${Papa.unparse([header, ...rows])}\r\n`;
};
