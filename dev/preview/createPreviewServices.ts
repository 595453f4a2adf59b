import { del, get, set } from 'idb-keyval';
import type { AppServices } from '../../src/services/appServices';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeStorage } from '../fakes/fakeStorage';
import { getSampleResponse } from '../sampleData/sampleResponses';
import { SCENARIOS } from '../scenarios';
import { browserFiles } from './browserFiles';
import { displayNotification, renderControls } from './controls';

/** The fakes, with each scenario's storage kept in IndexedDB across reloads. */
export const createPreviewServices = async (
  scenarioName: string,
): Promise<AppServices> => {
  const scenario = SCENARIOS[scenarioName];
  if (!scenario) {
    throw new Error(
      `Unknown scenario "${scenarioName}"; expected one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  const values =
    (await get<Map<string, string>>(scenarioName)) ??
    new Map(Object.entries(scenario.createValues()));
  const services = createFakeServices(
    createFakeStorage(values, () => set(scenarioName, values)),
  );
  const { notifier, network, lifecycle } = services;

  network.getResponse = getSampleResponse;
  notifier.permission = 'granted';
  notifier.onDeliver = notification =>
    displayNotification(notification, () =>
      notifier.tapNotification(notification.id),
    );
  // Stands for allowing notifications in the system settings and returning to the app.
  notifier.onOpenSystemSettings = () => {
    notifier.permission = 'granted';
    lifecycle.setForeground(true);
  };
  document.addEventListener('visibilitychange', () =>
    lifecycle.setForeground(!document.hidden),
  );
  scenario.configureServices?.(services);

  renderControls(scenarioName, {
    'Deliver the next reminder': () =>
      notifier
        .listPending()
        .slice(0, 1)
        .forEach(next => notifier.deliverNotification(next)),
    'Reset this scenario': () =>
      del(scenarioName).then(() => location.reload()),
  });
  return { ...services, files: browserFiles };
};
