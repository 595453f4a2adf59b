import ICAL from 'ical.js';
import exportFile from '../../../test/fixtures/export-v1.json';
import { formatCalendarExport } from './calendarExport';

const SETTINGS = { leadDays: [30, 1], reminderTime: '09:30' };
const NOW = new Date(2027, 0, 9, 12);
const LATER = new Date(2027, 1, 1, 12);

const exportCalendar = (fields, now = NOW) =>
  formatCalendarExport(
    [{ ...exportFile.domains[0], ...fields }],
    SETTINGS,
    now,
  );
const exportEvents = (fields, now) =>
  ICAL.Component.fromString(exportCalendar(fields, now))
    .getAllSubcomponents('vevent')
    .map(component => new ICAL.Event(component));

test('writes an all-day event on the expiry date', () => {
  const [{ summary, startDate, endDate }] = exportEvents();
  expect([summary, `${startDate}`, `${endDate}`]).toEqual([
    'example.com expires',
    '2027-03-04',
    '2027-03-05',
  ]);
});

test('sets an alarm at the reminder time on each lead day', () => {
  expect(exportCalendar().match(/TRIGGER.*/g)).toEqual([
    'TRIGGER:-P29DT14H30M',
    'TRIGGER:-PT14H30M',
  ]);
});

test('keeps the UID in a later export of the renewed domain', () => {
  expect(exportEvents({ expiryDate: '2028-03-04' }, LATER)[0].uid).toBe(
    exportEvents()[0].uid,
  );
});

test('raises the sequence number in a later export', () => {
  expect(exportEvents({}, LATER)[0].sequence).toBeGreaterThan(
    exportEvents()[0].sequence,
  );
});

test.each([
  [{ willRenew: false }, 0],
  [{ expiryDate: '2027-01-08' }, 0],
  [{ expiryDate: '2027-01-09' }, 1],
])('for %j has an event count of %d', (fields, eventCount) => {
  expect(exportEvents(fields)).toHaveLength(eventCount);
});

test('keeps iCalendar syntax in a registrar as text', () => {
  expect(
    exportEvents({ registrar: 'A;B,C\\n\r\nEND:VEVENT' })[0].description,
  ).toBe('Registrar: A;B,C\\n END:VEVENT\nCost: 12.99 USD\nAuto-renew: on');
});

test('folds lines at 75 octets', () => {
  const lines = exportCalendar({ registrar: 'aü'.repeat(100) }).split('\r\n');
  expect(Math.max(...lines.map(line => Buffer.byteLength(line)))).toBe(75);
});
