import dayjs from 'dayjs';
import type { IsoDate } from '../types/domain';

export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '9999-12-31';
export const MS_PER_DAY = 86_400_000;
const MAX_TIMESTAMP = Date.parse(MAX_DATE);

// `Date.parse` reads `YYYY-MM-DD` as UTC, so daylight saving cannot affect these two.
export const countDaysBetween = (start: IsoDate, end: IsoDate): number =>
  (Date.parse(end) - Date.parse(start)) / MS_PER_DAY;

export const addDays = (date: IsoDate, dayCount: number): IsoDate =>
  new Date(Math.min(Date.parse(date) + dayCount * MS_PER_DAY, MAX_TIMESTAMP))
    .toISOString()
    .slice(0, 10);

/** The calendar day of `instant` in the device's time zone. */
export const toIsoDate = (instant: Date): IsoDate =>
  dayjs(instant).format('YYYY-MM-DD');

/** 29 February becomes 28 February in a common year. Clamped to a four-digit year. */
export const addYears = (date: IsoDate, yearCount: number): IsoDate => {
  const result = dayjs(date).add(yearCount, 'year');
  return result.year() > 9999 ? MAX_DATE : toIsoDate(result.toDate());
};

/** The instant at which the device's clock shows `time` (`HH:mm`) on `date`. */
export const toLocalInstant = (date: IsoDate, time: string): Date =>
  dayjs(`${date}T${time}`).toDate();

/** The month of `date` as `YYYY-MM`. */
export const getMonth = (date: IsoDate): string => date.slice(0, 7);
