import { domainToASCII } from 'node:url';
import { planNotifications } from '../../src/rules/reminders/planNotifications';
import { listStatusResults } from '../../src/state/slices/statusSlice';
import { listIds } from '../helpers/records';

export const assertStateMatchesModel = (
  { domains, settings, status },
  model,
) => {
  expect(domains).toMatchObject(
    model.records.map(({ id, fields }) => ({ id, ...fields })),
  );
  expect(settings).toMatchObject(model.settings);

  const asciiNames = domains.map(({ name }) => domainToASCII(name));
  const ids = listIds(domains);
  expect(new Set(asciiNames).size).toBe(domains.length);
  expect(new Set(ids).size).toBe(domains.length);

  const staleResults = listStatusResults(status).filter(
    ({ domainId, checkedUrl }) =>
      checkedUrl !== `https://${asciiNames[ids.indexOf(domainId)]}`,
  );
  expect(staleResults).toEqual([]);
  expect(status).toMatchObject({ run: null, checkingIds: [] });
};

const formatNotification = ({ id, fireAt, title, body }) =>
  [id, new Date(fireAt).toISOString(), title, body].join('\n');

export const assertPendingMatchesPlan = (notifier, model) => {
  const plan = planNotifications(
    model.records.map(({ fields }) => fields),
    model.settings,
    new Date(),
  );

  expect(notifier.listPending().map(formatNotification)).toEqual(
    plan.map(formatNotification),
  );
  expect(notifier.maxPendingCount).toBeLessThanOrEqual(64);
};
