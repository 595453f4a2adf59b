import { createDomain } from '../../dev/sampleData/createDomain';
import { createResult } from '../../test/helpers/records';
import {
  createStatusResult,
  findStaleResultIds,
  isResultFresh,
  listResponseWarnings,
} from './status';

const CHECKED_AT = '2027-01-09T10:00:00.000Z';

it.each([
  [{ responseMs: 2000, httpCode: 200 }, 'Online'],
  [{ responseMs: 100, httpCode: 503 }, 'Online'],
  [{ responseMs: 2001, httpCode: 200 }, 'Slow'],
  ['unreachable', 'Offline'],
  ['disconnected', 'Unknown'],
])('classifies the probe %j as %s', (probe, expected) => {
  expect(createStatusResult('id', probe, CHECKED_AT).status).toBe(expected);
});

it.each([
  ['Online', 299_999, true],
  ['Offline', 0, true],
  ['Online', 300_000, false],
  ['Online', -1, false],
  ['Unknown', 0, false],
])(
  'with a 5-minute cache, %s aged %i ms is fresh: %p',
  (status, ageMs, expected) => {
    const result = createResult({ status, checkedAt: CHECKED_AT });

    expect(
      isResultFresh(result, 5, new Date(Date.parse(CHECKED_AT) + ageMs)),
    ).toBe(expected);
  },
);

describe('findStaleResultIds', () => {
  const domain = createDomain();

  it.each([
    ['deleted', []],
    ['renamed', [{ ...domain, name: 'example.org' }]],
    ['excluded from checks', [{ ...domain, statusCheckEnabled: false }]],
  ])('finds a domain that was %s', (_, nextDomains) => {
    expect(findStaleResultIds([domain], nextDomains)).toEqual([domain.id]);
  });

  it('ignores other edits', () => {
    expect(findStaleResultIds([domain], [{ ...domain, notes: 'new' }])).toEqual(
      [],
    );
  });
});

describe('listResponseWarnings', () => {
  const HTTP_URL = 'http://example.com';

  it.each([
    [{ httpCode: 503 }, 'error 503, so the site may be broken'],
    [{ httpCode: 404 }, 'error 404, so the home page may be missing'],
    [{ httpCode: 403 }, 'refused the check with code 403'],
    [{ checkedUrl: HTTP_URL }, 'over http only'],
    [
      { checkedUrl: HTTP_URL, redirectUrl: 'http://www.example.com/' },
      'over http only',
    ],
    [{ redirectUrl: 'https://parked.test/a' }, 'another site: parked.test.'],
    [
      { redirectUrl: 'https://192.0.2.1/' },
      'another site: https://192.0.2.1/.',
    ],
  ])('explains %j', (overrides, expectedText) => {
    expect(listResponseWarnings(createResult(overrides))).toEqual([
      expect.stringContaining(expectedText),
    ]);
  });

  it('gives both warnings for a domain that forwards over http only', () => {
    const result = createResult({
      checkedUrl: HTTP_URL,
      redirectUrl: 'https://parked.test/',
    });

    expect(listResponseWarnings(result)).toHaveLength(2);
  });

  it.each([
    { httpCode: 200 },
    { httpCode: 304 },
    { redirectUrl: 'https://www.example.com/en/' },
    { checkedUrl: HTTP_URL, redirectUrl: 'https://example.com/' },
    { status: 'Offline', httpCode: null, checkedUrl: null },
  ])('has no warning for %j', overrides => {
    expect(listResponseWarnings(createResult(overrides))).toEqual([]);
  });
});
