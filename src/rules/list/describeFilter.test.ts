import { describeFilter } from './describeFilter';

test.each([
  ['subset', { label: 'From reminder', domainIds: [] }, 'From reminder'],
  ['status', 'Slow', 'Slow'],
  ['category', 'Expired', 'Category: Expired'],
  ['registrar', null, 'No registrar'],
  ['tag', 'client', 'Tag: client'],
  ['hasNoCost', true, 'No cost'],
])('labels %s %j as %p', (key, value, label) => {
  expect(describeFilter({ [key]: value })).toEqual([{ key, label }]);
});

test('omits the expiry state and cleared criteria', () => {
  expect(describeFilter({ expiryState: 'expired', tag: undefined })).toEqual(
    [],
  );
});
