import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakePicker } from '../../dev/fakes/FakePicker';

/** 9 January 2027, 10:00 local time: after that day's default reminder time. */
export const NOW = new Date(2027, 0, 9, 10);

export const installFakeClock = (now = NOW) => {
  beforeEach(() => jest.useFakeTimers({ now }));
  afterEach(() => jest.clearAllTimers());
};

/** Fakes whose storage holds `storedValues`, for example `{ domains, settings }`. */
export const createTestServices = (storedValues = {}) => {
  const services = createFakeServices();
  services.dateTimePicker = { presentation: 'inline', Picker: FakePicker };
  for (const [key, value] of Object.entries(storedValues)) {
    services.storage.values.set(key, JSON.stringify(value));
  }
  return services;
};

/** Reads a value that is small enough to be stored without chunks. */
export const readStoredValue = (services, key) =>
  JSON.parse(services.storage.values.get(key) ?? 'null');
