import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage/keyValueStorage';

// Names the database file. A different name would open an empty database.
const DATABASE_NAME = 'dotkeep';

// The default export is the legacy store, whose setMany is not atomic on iOS.
export const createStorage = (): KeyValueStorage =>
  createAsyncStorage(DATABASE_NAME);
