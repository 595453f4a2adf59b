import notifee from '@notifee/react-native';
import { version as getUuidVersion } from 'uuid';
import { createNativeServices } from './createNativeServices';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('./createConnectivity', () => ({ createConnectivity: jest.fn() }));
jest.mock('./createFileService', () => ({ createFileService: jest.fn() }));
jest.mock('./createStorage', () => ({ createStorage: jest.fn() }));

const services = createNativeServices();

test("registers Notifee's background handler without a mounted component", () => {
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

test('createId returns a version 4 UUID', () => {
  expect(getUuidVersion(services.createId())).toBe(4);
});

test('the clock returns the system time', () => {
  const now = new Date('2027-03-14T09:00:00Z');
  jest.useFakeTimers({ now });

  expect(services.clock.getNow()).toEqual(now);
});
