import ICAL from 'ical.js';
import type { Domain } from '../../types/domain';
import type { ReminderSettings } from '../../types/settings';
import { formatCount } from '../../utils/formatNumber';
import { toIsoDate } from '../../utils/isoDate';
import { isRenewalUpcoming } from '../expiry';
import { formatMoney } from '../money';

// A property in jCal (RFC 7265), the input format of ical.js.
type Property = [
  name: string,
  parameters: object,
  type: string,
  value: unknown,
];

// RFC 5545 allows 75 octets a line, and ical.js does not count the folding space.
ICAL.foldLength = 74;

// iCalendar text allows no control characters, and ical.js does not remove them.
const CONTROL_CHARACTERS = /[^ -~\u00a0-\uffff]+/g;

/** Takes `children` as text, so that the alarms are serialised once for all events. */
const formatComponent = (
  name: string,
  properties: Property[],
  children: string[] = [],
): string =>
  [
    `BEGIN:${name}`,
    ...properties.map(property =>
      ICAL.stringify.property(property, ICAL.design.icalendar, false),
    ),
    ...children,
    `END:${name}`,
  ].join('\r\n');

const formatDescription = (domain: Domain): string => {
  const { registrar, renewalCost, currency, autoRenew } = domain;
  return [
    registrar && `Registrar: ${registrar.replace(CONTROL_CHARACTERS, ' ')}`,
    renewalCost !== null && `Cost: ${formatMoney(renewalCost, currency)}`,
    `Auto-renew: ${autoRenew ? 'on' : 'off'}`,
  ]
    .filter(Boolean)
    .join('\n');
};

/** The trigger is relative to the event's start, which is local midnight. */
const formatAlarm = (leadDayCount: number, reminderTime: string): string => {
  const [hour, minute] = reminderTime.split(':').map(Number);
  const offsetSeconds = ((hour - leadDayCount * 24) * 60 + minute) * 60;
  const trigger = ICAL.Duration.fromSeconds(offsetSeconds).toString();
  const description = `Expires in ${formatCount(leadDayCount, 'day')}`;
  return formatComponent('VALARM', [
    ['action', {}, 'text', 'DISPLAY'],
    ['description', {}, 'text', description],
    ['trigger', {}, 'duration', trigger],
  ]);
};

/** An all-day event for each domain that has not expired and will be renewed. */
export const formatCalendarExport = (
  domains: Domain[],
  { leadDays, reminderTime }: ReminderSettings,
  now: Date,
): string => {
  const today = toIsoDate(now);
  const timestamp = now.toISOString().replace(/\.\d+/, '');
  // A calendar replaces an event that it already has only if the sequence is higher.
  const sequence = Math.floor(now.getTime() / 60_000);
  const alarms = leadDays.map(dayCount => formatAlarm(dayCount, reminderTime));

  const formatEvent = (domain: Domain): string =>
    formatComponent(
      'VEVENT',
      [
        ['uid', {}, 'text', `${domain.id}@dotkeep`],
        ['dtstamp', {}, 'date-time', timestamp],
        ['sequence', {}, 'integer', sequence],
        ['dtstart', {}, 'date', domain.expiryDate],
        ['duration', {}, 'duration', 'P1D'],
        ['summary', {}, 'text', `${domain.name} expires`],
        ['description', {}, 'text', formatDescription(domain)],
        ['transp', {}, 'text', 'TRANSPARENT'],
      ],
      alarms,
    );

  const calendar = formatComponent(
    'VCALENDAR',
    [
      ['version', {}, 'text', '2.0'],
      ['prodid', {}, 'text', '-//Dotkeep//Domain renewals//EN'],
    ],
    domains.filter(domain => isRenewalUpcoming(domain, today)).map(formatEvent),
  );
  return `${calendar}\r\n`;
};
