import { createDomain } from '../../dev/sampleData/createDomain';
import { createResult } from '../../test/helpers/records';
import {
  createStatusResult,
  findStaleResultIds,
  isResultFresh,
} from './status';

const CHECKED_AT = '2027-01-09T10:00:00.000Z';

test.each([
  [{ responseMs: 2000, httpCode: 200 }, 'Online'],
  [{ responseMs: 100, httpCode: 503 }, 'Online'],
  [{ responseMs: 2001, httpCode: 200 }, 'Slow'],
  ['unreachable', 'Offline'],
  ['disconnected', 'Unknown'],
])('classifies the probe %j as %s', (probe, expected) => {
  expect(createStatusResult('id', probe, CHECKED_AT).status).toBe(expected);
});

test.each([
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

  test.each([
    ['deleted', []],
    ['renamed', [{ ...domain, name: 'example.org' }]],
    ['excluded from checks', [{ ...domain, statusCheckEnabled: false }]],
  ])('finds a domain that was %s', (_, nextDomains) => {
    expect(findStaleResultIds([domain], nextDomains)).toEqual([domain.id]);
  });

  test('ignores other edits', () => {
    expect(findStaleResultIds([domain], [{ ...domain, notes: 'new' }])).toEqual(
      [],
    );
  });
});
