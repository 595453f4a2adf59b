import { AppState } from 'react-native';
import { createLifecycle } from './createLifecycle';

const collectReports = (initialState, states) => {
  const reports = [];
  AppState.currentState = initialState;
  createLifecycle().subscribe(isInForeground => reports.push(isInForeground));
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  states.forEach(state => emitChange(state));
  return reports;
};

test.each([
  ['Android', ['background', 'active']],
  ['iOS', ['inactive', 'background', 'active']],
])('reports leaving and returning once each on %s', (_platform, states) => {
  expect(collectReports('active', states)).toEqual([false, true]);
});

test('reports nothing for an iOS permission prompt', () => {
  expect(collectReports('active', ['inactive', 'active'])).toEqual([]);
});

test('reports the first activation after a start in the background', () => {
  expect(collectReports('background', ['active'])).toEqual([true]);
});

test('removes the AppState listener on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = createLifecycle().subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
