import type { AxiosInstance } from 'axios';
import type { DateTimePicker } from './dateTimePicker';
import type { FileService } from './fileService';
import type { Notifier } from './notifier';
import type { KeyValueStorage } from './storage/keyValueStorage';

export interface Clock {
  getNow(): Date;
}

export interface Connectivity {
  isConnected(): Promise<boolean>;
}

export interface AppLifecycle {
  /** Reports each move to or from the foreground. Returns the unsubscribe function. */
  subscribe(listener: (isInForeground: boolean) => void): () => void;
}

/** Everything that touches the device. An entry point passes it to `App`. */
export interface AppServices {
  storage: KeyValueStorage;
  notifier: Notifier;
  httpClient: AxiosInstance;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  files: FileService;
  dateTimePicker: DateTimePicker;
  clock: Clock;
  /** Returns a new UUID. */
  createId: () => string;
}
