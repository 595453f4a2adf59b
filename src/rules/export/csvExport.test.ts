import Papa from 'papaparse';
import exportFile from '../../../test/fixtures/export-v1.json';
import { formatCsvExport } from './csvExport';

const exportRow = fields =>
  Papa.parse(formatCsvExport([{ ...exportFile.domains[0], ...fields }]), {
    header: true,
  }).data[0];

test('writes a byte order mark, one header row and RFC 4180 rows', () => {
  expect(formatCsvExport(exportFile.domains.slice(0, 2)).split('\r\n')).toEqual(
    [
      '\ufeffDomain name,Registrar,Registration date,Expiry date,Cost,Currency,Category,Tags,Notes,Auto-renew,WHOIS privacy,Plan to renew,Check website',
      'example.com,"Name.com, Inc.",2015-03-04,2027-03-04,12.99,USD,E-commerce,client;shop\\; outlet,"\'=1+1\nKeep ""forever"".",Yes,Yes,Yes,Yes',
      'bücher.example,,,2028-02-29,,EUR,General,,,No,No,Yes,No',
      '',
    ],
  );
});

test.each(['=1+1', '=1+1\nx', '+1', '-1', '@SUM(A1)', ' =1+1', '\tx', '\rx'])(
  'keeps the note %j as text',
  notes => {
    expect(exportRow({ notes }).Notes).toBe(`'${notes}`);
  },
);

test('keeps a formula in the registrar or the tags as text', () => {
  expect(exportRow({ registrar: '=A1', tags: ['=a1', 'b'] })).toMatchObject({
    Registrar: "'=A1",
    Tags: "'=a1;b",
  });
});
