import type { Domain, IsoDate } from '../../types/domain';
import { formatCount, formatInteger } from '../../utils/formatNumber';
import { getDaysLeft } from '../expiry';

interface NotificationText {
  title: string;
  body: string;
}

// An expanded notification shows about ten lines on both platforms.
const MAX_DAY_LINE_COUNT = 8;
const MAX_SUMMARY_LINE_COUNT = 3;
const MAX_LINES_LENGTH = 400;

const formatLine = ({ name, expiryDate }: Domain, fireDate: IsoDate): string =>
  `${name} expires in ${formatCount(getDaysLeft(expiryDate, fireDate), 'day')} (${expiryDate})`;

const formatLines = (
  domains: Domain[],
  fireDate: IsoDate,
  maxLineCount: number,
): string => {
  const lines = domains
    .slice(0, maxLineCount)
    .map(domain => formatLine(domain, fireDate));
  while (lines.length > 1 && lines.join('\n').length > MAX_LINES_LENGTH) {
    lines.pop();
  }
  if (lines.length < domains.length) {
    lines.push(`and ${formatInteger(domains.length - lines.length)} more`);
  }
  return lines.join('\n');
};

export const formatDayText = (
  domains: Domain[],
  fireDate: IsoDate,
): NotificationText => ({
  title:
    domains.length === 1
      ? 'Domain expiring'
      : `${formatCount(domains.length, 'domain')} expiring`,
  body: formatLines(domains, fireDate, MAX_DAY_LINE_COUNT),
});

export const formatSummaryText = (
  domains: Domain[],
  fireDate: IsoDate,
): NotificationText => ({
  title: `${formatCount(domains.length, 'renewal')} coming up`,
  body: `${formatLines(domains, fireDate, MAX_SUMMARY_LINE_COUNT)}\nOpen Dotkeep to get exact reminders.`,
});
