import { launchForChecks } from '../../../test/helpers/launchForChecks';
import { installFakeClock } from '../../../test/helpers/testServices';
import {
  filterChanged,
  filterReplaced,
  queryChanged,
  selectionChanged,
  selectionToggled,
  sortChanged,
} from '../slices/listSlice';
import { todayChanged } from '../slices/runtimeSlice';
import { deleteDomains } from '../thunks/domainThunks';
import { checkDomains } from '../thunks/statusThunks';
import {
  selectExpiryCounts,
  selectFilter,
  selectIsSelecting,
  selectListSummary,
  selectSelectedDomains,
  selectVisibleDomains,
} from './listSelectors';

installFakeClock();

let app;

beforeEach(async () => {
  app = await launchForChecks(6, index => ({
    renewalCost: index,
    autoRenew: index > 0,
    tags: index % 2 === 0 ? ['even'] : [],
  }));
});

const listIndexes = selector =>
  selector(app.getState()).map(({ id }) => app.ids.indexOf(id));

test('combines the search, the filter and the sort order', () => {
  app.dispatch(queryChanged(' EVEN '));
  app.dispatch(filterChanged({ autoRenew: true }));
  app.dispatch(sortChanged({ field: 'cost', direction: 'descending' }));

  expect(listIndexes(selectVisibleDomains)).toEqual([4, 2]);
});

test('clears the search and other criteria when the filter is replaced', () => {
  app.dispatch(queryChanged('site001'));
  app.dispatch(filterChanged({ autoRenew: true }));

  app.dispatch(filterReplaced({ tag: 'even' }));

  expect(listIndexes(selectVisibleDomains)).toEqual([0, 2, 4]);
});

test.each([
  ['even', '3 of 6 domains · 6.00 USD'],
  [undefined, '6 domains · next renewal in 40 days'],
])('summarises the tag filter %p as %p', (tag, expected) => {
  app.dispatch(filterChanged({ tag }));

  expect(selectListSummary(app.getState())).toBe(expected);
});

test('recounts the expiry states when the day changes', () => {
  expect(selectExpiryCounts(app.getState()).active).toBe(6);

  app.dispatch(todayChanged('2027-01-19'));

  expect(selectExpiryCounts(app.getState())).toEqual({
    active: 0,
    expiringSoon: 6,
    expired: 0,
  });
});

test('keeps a selected domain that the search hides', () => {
  app.dispatch(selectionChanged([...app.ids]));
  app.dispatch(selectionToggled(app.ids[2]));
  app.dispatch(queryChanged('even'));

  expect(listIndexes(selectSelectedDomains)).toEqual([0, 1, 3, 4, 5]);
});

test('leaves selection mode after a change', async () => {
  app.dispatch(selectionToggled(app.ids[0]));

  await app.dispatch(deleteDomains([app.ids[0]]));

  expect(selectIsSelecting(app.getState())).toBe(false);
});

test('clears the filter when the last domain is deleted', async () => {
  app.dispatch(filterChanged({ tag: 'even' }));

  await app.dispatch(deleteDomains(app.ids));

  expect(selectFilter(app.getState())).toEqual({});
});

test.each([
  ['sorted', sortChanged({ field: 'status' }), [1, 2, 3, 4, 5, 0]],
  ['filtered', filterChanged({ status: 'Slow' }), [0]],
])(
  'moves the rows of a list %s by status only after a run ends',
  async (_, action, expectedIndexes) => {
    app.dispatch(action);
    const initialDomains = selectVisibleDomains(app.getState());
    app.dispatch(checkDomains(app.ids.slice(1)));

    await jest.advanceTimersByTimeAsync(150);
    expect(selectVisibleDomains(app.getState())).toBe(initialDomains);

    await jest.runAllTimersAsync();
    expect(listIndexes(selectVisibleDomains)).toEqual(expectedIndexes);
  },
);

test('counts the expiry states of the search matches only', () => {
  app.dispatch(queryChanged('even'));

  expect(selectExpiryCounts(app.getState()).active).toBe(3);
});
