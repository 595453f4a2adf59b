import { v4 as createId } from 'uuid';
import type { AppServices } from '../../src/services/appServices';
import { FakeFiles } from './fakeFiles';
import { FakeLifecycle } from './fakeLifecycle';
import { FakeNetwork } from './fakeNetwork';
import { FakeNotifier } from './fakeNotifier';
import { createFakeStorage } from './fakeStorage';
import type { FakeStorage } from './fakeStorage';

export interface FakeServices extends AppServices {
  storage: FakeStorage;
  notifier: FakeNotifier;
  lifecycle: FakeLifecycle;
  files: FakeFiles;
  network: FakeNetwork;
}

/** The clock reads `Date`, so fake timers in Jest or Playwright control it. */
export const createFakeServices = (
  storage: FakeStorage = createFakeStorage(),
): FakeServices => {
  const clock = { getNow: () => new Date() };
  const network = new FakeNetwork();
  return {
    storage,
    clock,
    createId,
    network,
    connectivity: network,
    httpClient: network.httpClient,
    notifier: new FakeNotifier(clock),
    lifecycle: new FakeLifecycle(),
    files: new FakeFiles(),
    // Callers that render screens replace this with FakePicker, which needs React Native.
    dateTimePicker: { presentation: 'dialog', openDialog: async () => null },
  };
};
