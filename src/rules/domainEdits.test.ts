import range from 'lodash/range';
import { createDomain } from '../../dev/sampleData/createDomain';
import {
  createAddTagsEdit,
  createRemoveTagEdit,
  createRenewalEdit,
  findUnconfirmedAutoRenewals,
} from './domainEdits';

describe('createRenewalEdit', () => {
  test.each([
    ['2027-12-31', 1, '2028-12-31'],
    ['2020-06-15', 10, '2030-06-15'],
    ['2028-02-29', 1, '2029-02-28'],
    ['2028-02-29', 4, '2032-02-29'],
    ['9999-01-01', 1, '9999-12-31'],
  ])('extends %s by %i years to %s', (expiryDate, yearCount, expected) => {
    const changes = createRenewalEdit(yearCount)(createDomain({ expiryDate }));

    expect(changes.expiryDate).toBe(expected);
  });

  test.each([
    [undefined, 10],
    [0, 0],
    [null, null],
  ])('with renewalCost %p, turns a cost of 10 into %p', (cost, expected) => {
    const changes = createRenewalEdit(
      1,
      cost,
    )(createDomain({ renewalCost: 10 }));

    expect(changes.renewalCost).toBe(expected);
  });

  test('resumes the reminders of a domain that was left to expire', () => {
    expect(
      createRenewalEdit(1)(createDomain({ willRenew: false })).willRenew,
    ).toBe(true);
  });
});

test('adds only the tags that a domain lacks', () => {
  expect(createAddTagsEdit(['b', 'a'])(createDomain({ tags: ['a'] }))).toEqual({
    tags: ['a', 'b'],
  });
});

test('adds no tag beyond the limit that stored records must meet', () => {
  const tags = range(100).map(String);

  expect(createAddTagsEdit(['extra'])(createDomain({ tags }))).toEqual({
    tags,
  });
});

test('removes one tag and keeps the others', () => {
  expect(createRemoveTagEdit('a')(createDomain({ tags: ['a', 'b'] }))).toEqual({
    tags: ['b'],
  });
});

test('finds only expired auto-renewing domains that the user plans to renew', () => {
  const unconfirmed = createDomain({
    autoRenew: true,
    expiryDate: '2027-01-08',
  });
  const domains = [
    unconfirmed,
    { ...unconfirmed, expiryDate: '2027-01-09' },
    { ...unconfirmed, autoRenew: false },
    { ...unconfirmed, willRenew: false },
  ];

  expect(findUnconfirmedAutoRenewals(domains, '2027-01-09')).toEqual([
    unconfirmed,
  ]);
});
