import { readFileSync } from 'fs';
import { formatJsonExport } from './jsonExport';

test('writes the pretty-printed version 1 format', () => {
  const expected = readFileSync(
    require.resolve('../../../test/fixtures/export-v1.json'),
    'utf8',
  );
  const { domains, exportedAt } = JSON.parse(expected);
  expect(formatJsonExport(domains, new Date(exportedAt))).toBe(expected);
});
