import { del, get, set } from 'idb-keyval';
import type { AppServices } from '../../src/services/appServices';
import { createChunkedStorage } from '../../src/services/storage/chunkedStorage';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakePicker } from '../fakes/FakePicker';
import { createFakeStorage } from '../fakes/fakeStorage';
import { getSampleResponse } from '../sampleData/sampleResponses';
import { SCENARIOS } from '../scenarios';
import type { Scenario } from '../scenarios';
import { browserFiles } from './browserFiles';
import { displayNotification, renderControls } from './controls';

const createInitialValues = async (
  scenario: Scenario,
): Promise<Map<string, string>> => {
  const storage = createFakeStorage();
  await createChunkedStorage(storage).write(scenario.createValues());
  return storage.values;
};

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
    (await createInitialValues(scenario));
  const services = createFakeServices(
    createFakeStorage(values, () => set(scenarioName, values)),
  );
  const { notifier, network, lifecycle } = services;

  services.dateTimePicker = { presentation: 'inline', Picker: FakePicker };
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
