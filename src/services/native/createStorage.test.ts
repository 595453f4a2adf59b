import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createStorage } from './createStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

test('opens the named database instead of the legacy store', () => {
  const database = {};
  createAsyncStorage.mockReturnValue(database);

  expect(createStorage()).toBe(database);
  expect(createAsyncStorage).toHaveBeenCalledWith('dotkeep');
});
