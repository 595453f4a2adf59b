import axios from 'axios';
import { v4 as createUuid } from 'uuid';
import type { AppServices } from '../appServices';
import { createConnectivity } from './createConnectivity';
import { createDateTimePicker } from './createDateTimePicker';
import { createFileService } from './createFileService';
import { createLifecycle } from './createLifecycle';
import { createNotifier } from './createNotifier';
import { createStorage } from './createStorage';

export const createNativeServices = (): AppServices => ({
  storage: createStorage(),
  notifier: createNotifier(),
  httpClient: axios.create(),
  connectivity: createConnectivity(),
  lifecycle: createLifecycle(),
  files: createFileService(),
  dateTimePicker: createDateTimePicker(),
  clock: { getNow: () => new Date() },
  createId: () => createUuid(),
});
