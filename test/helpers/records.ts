import omit from 'lodash/omit';
import range from 'lodash/range';
import { createDomain } from '../../dev/sampleData/createDomain';

/** Domains named site000.test, site001.test and so on, so that name order is index order. */
export const createDomains = (count, getOverrides = _index => ({})) =>
  range(count).map(index =>
    createDomain({
      name: `site${String(index).padStart(3, '0')}.test`,
      ...getOverrides(index),
    }),
  );

export const createFields = overrides =>
  omit(createDomain(overrides), 'id', 'createdAt', 'updatedAt');

export const createResult = (overrides = {}) => ({
  domainId: 'id',
  status: 'Online',
  responseMs: 100,
  checkedUrl: 'https://example.com',
  redirectUrl: null,
  httpCode: 200,
  checkedAt: '2027-01-01T10:00:00.000Z',
  ...overrides,
});

export const listIds = records => records.map(({ id }) => id);

export const listNames = domains => domains.map(({ name }) => name);

export const formatBackup = (...domains) =>
  JSON.stringify({ formatVersion: 1, domains });
