import { DEFAULT_SETTINGS } from '../src/rules/settings';
import type { Domain } from '../src/types/domain';
import type { FakeServices } from './fakes/createFakeServices';
import { getDateFromToday } from './sampleData/createDomain';
import { createExtremePortfolio } from './sampleData/extremePortfolio';
import { generatePortfolio } from './sampleData/generatePortfolio';
import { createSamplePortfolio } from './sampleData/samplePortfolio';
import { createSampleResults } from './sampleData/sampleResponses';

type StoredValues = Record<string, string>;

export interface Scenario {
  /** What storage holds on the first visit. */
  createValues(): StoredValues;
  configureServices?(services: FakeServices): void;
}

const serializePortfolio = (domains: Domain[]): StoredValues => ({
  domains: JSON.stringify(domains),
  status: JSON.stringify(createSampleResults(domains)),
  settings: JSON.stringify({
    ...DEFAULT_SETTINGS,
    hasRequestedPermission: true,
  }),
});

const createSampleValues = (): StoredValues =>
  serializePortfolio(createSamplePortfolio());

const expireWithAutoRenew = (domain: Domain, index: number): Domain =>
  index < 3
    ? {
        ...domain,
        autoRenew: true,
        expiryDate: getDateFromToday(-1 - 4 * index),
      }
    : domain;

const BrokenPicker = (): never => {
  throw new Error('Injected render failure');
};

export const SCENARIOS: Record<string, Scenario> = {
  sample: { createValues: createSampleValues },
  empty: { createValues: () => ({}) },
  single: {
    createValues: () => serializePortfolio(createSamplePortfolio().slice(1, 2)),
  },
  investor: { createValues: () => serializePortfolio(generatePortfolio(800)) },
  large: { createValues: () => serializePortfolio(generatePortfolio(10_000)) },
  'extreme-content': {
    createValues: () => serializePortfolio(createExtremePortfolio()),
  },
  'auto-renew': {
    createValues: () =>
      serializePortfolio(createSamplePortfolio().map(expireWithAutoRenew)),
  },
  offline: {
    createValues: createSampleValues,
    configureServices({ network }) {
      network.isOnline = false;
    },
  },
  'slow-network': {
    createValues: createSampleValues,
    configureServices({ network }) {
      network.getResponse = () => ({
        status: 200,
        delayMs: network.requests.length <= 3 ? 100 : 7500,
      });
    },
  },
  'permission-denied': {
    createValues: createSampleValues,
    configureServices({ notifier }) {
      notifier.permission = 'denied';
    },
  },
  'schedule-failure': {
    createValues: createSampleValues,
    configureServices: ({ notifier }) =>
      notifier.faults.failWhen(operation => operation === 'schedule'),
  },
  'write-failure': {
    createValues: createSampleValues,
    configureServices: ({ storage }) =>
      storage.faults.failWhen(operation => operation === 'setMany'),
  },
  'read-failure': {
    createValues: createSampleValues,
    configureServices: ({ storage }) => storage.faults.failNext('getItem'),
  },
  'invalid-data': {
    createValues: () => ({
      domains: createSampleValues().domains.slice(0, 900),
    }),
  },
  loading: {
    createValues: createSampleValues,
    configureServices({ storage }) {
      storage.getItem = () => new Promise(() => {});
    },
  },
  // Opening a date or time picker then throws.
  'render-failure': {
    createValues: createSampleValues,
    configureServices(services) {
      services.dateTimePicker = {
        presentation: 'inline',
        Picker: BrokenPicker,
      };
    },
  },
};
