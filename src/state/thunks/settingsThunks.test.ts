import { launchWithData } from '../../../test/helpers/launchWithData';
import { selectReminderProblem } from '../selectors/reminderSelectors';
import { changeSettings } from './settingsThunks';

test('stores both of two concurrent changes to the lead days', async () => {
  const app = await launchWithData();
  const addLeadDay = leadDay =>
    app.dispatch(
      changeSettings(({ leadDays }) => ({ leadDays: [...leadDays, leadDay] })),
    );

  await Promise.all([addLeadDay(7), addLeadDay(60)]);

  expect((await app.relaunchStore()).settings.leadDays).toEqual([
    60, 30, 15, 7, 5, 1,
  ]);
});

test('keeps the previous settings when the write fails', async () => {
  const app = await launchWithData();
  app.storage.faults.failNext('setMany');

  await expect(
    app.dispatch(changeSettings({ reminderTime: '18:00' })),
  ).rejects.toThrow('setMany');
  expect(app.getState().settings.reminderTime).toBe('09:00');
});

test('reports a problem when the last lead day is removed', async () => {
  const app = await launchWithData();

  await app.dispatch(changeSettings({ leadDays: [] }));

  expect(selectReminderProblem(app.getState())).toBe('noLeadDays');
});
