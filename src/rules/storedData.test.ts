import { createDomain } from '../../dev/sampleData/createDomain';
import { DEFAULT_SETTINGS } from './settings';
import {
  parseStoredDomains,
  parseStoredReminders,
  parseStoredSettings,
  parseStoredStatusResults,
} from './storedData';

describe('parseStoredDomains', () => {
  test.each(['', '[{"id":', 'null', '{}'])('rejects the text %p', text => {
    expect(parseStoredDomains(text)).toBeNull();
  });

  test('rejects the whole list if one record is invalid', () => {
    const domains = [
      createDomain(),
      createDomain({ expiryDate: '2027-02-30' }),
    ];

    expect(parseStoredDomains(JSON.stringify(domains))).toBeNull();
  });
});

describe('parseStoredSettings', () => {
  const CUSTOM_SETTINGS = {
    leadDays: [60, 7],
    reminderTime: '18:30',
    autoCheckOnLaunch: true,
    showResponseTime: false,
    defaultCurrency: 'EUR',
    statusCacheMinutes: 0,
    hasRequestedPermission: true,
    lastBackupAt: '2027-01-01T00:00:00.000Z',
  };

  test.each([undefined, '{', 'null', '{}'])(
    'uses the defaults for %p',
    text => {
      expect(parseStoredSettings(text)).toMatchObject({
        leadDays: [30, 15, 5, 1],
        reminderTime: '09:00',
        autoCheckOnLaunch: false,
        showResponseTime: true,
        statusCacheMinutes: 5,
      });
    },
  );

  test.each([
    ['leadDays', [0]],
    ['leadDays', [366]],
    ['leadDays', [1.5]],
    ['reminderTime', '24:00'],
    ['reminderTime', '09:00:30'],
    ['autoCheckOnLaunch', 'yes'],
    ['showResponseTime', undefined],
    ['defaultCurrency', 'EURO'],
    ['statusCacheMinutes', -1],
    ['lastBackupAt', 'yesterday'],
  ])('resets only %s when it is %p', (field, value) => {
    const text = JSON.stringify({ ...CUSTOM_SETTINGS, [field]: value });

    expect(parseStoredSettings(text)).toEqual({
      ...CUSTOM_SETTINGS,
      [field]: DEFAULT_SETTINGS[field],
    });
  });

  test('sorts and deduplicates the lead days', () => {
    expect(parseStoredSettings('{"leadDays":[1,365,1]}').leadDays).toEqual([
      365, 1,
    ]);
  });

  test('keeps an empty list of lead days', () => {
    expect(parseStoredSettings('{"leadDays":[]}').leadDays).toEqual([]);
  });
});

test.each([undefined, '[', '[{"domainId":1}]'])(
  'discards derived data stored as %p',
  text => {
    expect(parseStoredStatusResults(text)).toEqual([]);
    expect(parseStoredReminders(text)).toEqual([]);
  },
);
