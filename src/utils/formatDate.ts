import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import type { IsoDate, IsoDateTime } from '../types/domain';

dayjs.extend(relativeTime);

export const formatDate = (date: IsoDate | IsoDateTime): string =>
  dayjs(date).format('D MMM YYYY');

export const formatDateTime = (instant: IsoDateTime | Date): string =>
  dayjs(instant).format('D MMM YYYY, HH:mm');

export const formatTime = (instant: Date): string =>
  dayjs(instant).format('HH:mm');

/** `month` is `YYYY-MM`. */
export const formatMonth = (month: string): string =>
  dayjs(month).format('MMMM YYYY');

export const formatElapsedTime = (instant: IsoDateTime, now: Date): string =>
  dayjs(now).diff(instant, 'minute') < 1
    ? 'just now'
    : dayjs(instant).from(now);
