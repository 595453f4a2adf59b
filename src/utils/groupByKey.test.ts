import { groupByKey } from './groupByKey';

test('keeps numeric keys in first-seen order', () => {
  expect([...groupByKey([3, 2, 5], value => value % 2)]).toEqual([
    [1, [3, 5]],
    [0, [2]],
  ]);
});

test.each(['__proto__', 'constructor'])('treats %s as an ordinary key', key => {
  expect(groupByKey([1], () => key).get(key)).toEqual([1]);
});
