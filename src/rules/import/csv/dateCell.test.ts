import { getAnyDate, parseDateCell } from './dateCell';

test.each([
  '2027-03-04',
  '2027.3.4',
  '2027-03-04T23:59:59.000-08:00',
  '2027-03-04 00:30:00 +1300',
  '2027/03/04 5:43 PM PST',
  '2027-03-04 (54 days)',
  '20270304',
  '20270304T120000Z',
  '04-Mar-27',
  '04MAR2027',
  'March 4th, 2027',
  'Thu, 04 Mar 2027 23:00:00 GMT',
  'Thu Mar 04 2027 00:30:00 GMT+0100 (Central European Standard Time)',
  'Thu Mar  4 12:00:00 UTC 2027',
  '2027-Mar-04',
  '4. März 2027',
  '4 mars 2027',
  '4 de marzo de 2027',
  '4 de março de 2027',
  '4 mrt. 2027',
  '4 marca 2027',
  '4 марта 2027 г.',
  '2027年3月4日',
  '２０２７年０３月０４日',
  '2027년 3월 4일',
  '46450',
  '46450.75',
  '1804161600',
  '1804161600000',
])('reads %j as 4 March 2027 in either order', cell => {
  expect(parseDateCell(cell)).toMatchObject({
    dayFirst: '2027-03-04',
    monthFirst: '2027-03-04',
  });
});

test.each([
  ['4 juin 2027', '2027-06-04'],
  ['4 juil. 2027', '2027-07-04'],
  ['mar., 4 may 2027', '2027-05-04'],
  ['24.3.2027 12.30.00', '2027-03-24'],
  ['24/03/2027 à 12h30', '2027-03-24'],
  ['4 Sept 98', '1998-09-04'],
])('reads %j as %s', (cell, expected) => {
  expect(parseDateCell(cell).dayFirst).toBe(expected);
});

test.each([
  '',
  '0',
  '365',
  '2027',
  'March 2027',
  'March 2027 12',
  '4 March',
  '03/2027',
  '2027-02-29',
  '2027-13-01',
  '4 jui 2027',
  '04/03/202',
  '12.99',
  '1 year 2 months 27 days',
  'sale-2027-03-04.example',
])('finds no date in %j', cell => {
  expect(getAnyDate(parseDateCell(cell))).toBeUndefined();
});
