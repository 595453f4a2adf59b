import { createResult } from '../../test/helpers/records';
import { listResponseWarnings } from './statusText';

describe('listResponseWarnings', () => {
  const HTTP_URL = 'http://example.com';

  test.each([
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

  test('gives both warnings for a domain that forwards over http only', () => {
    const result = createResult({
      checkedUrl: HTTP_URL,
      redirectUrl: 'https://parked.test/',
    });

    expect(listResponseWarnings(result)).toHaveLength(2);
  });

  test.each([
    { httpCode: 200 },
    { httpCode: 304 },
    { redirectUrl: 'https://www.example.com/en/' },
    { checkedUrl: HTTP_URL, redirectUrl: 'https://example.com/' },
    { status: 'Offline', httpCode: null, checkedUrl: null },
  ])('has no warning for %j', overrides => {
    expect(listResponseWarnings(createResult(overrides))).toEqual([]);
  });
});
