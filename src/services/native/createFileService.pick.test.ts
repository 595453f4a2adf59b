import { keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { NativeModules } from 'react-native';
import { createFileService } from './createFileService';

jest.mock('react-native-share', () => ({}));
jest.mock('@react-native-documents/picker', () => {
  require('react-native').NativeModules.RNDocumentPicker = {};
  return {
    ...jest.requireActual('@react-native-documents/picker'),
    pick: jest.fn(),
    keepLocalCopy: jest.fn(),
  };
});
// Only the native module is mocked, so that the library's own decoder runs.
jest.mock('react-native-fs', () => {
  require('react-native').NativeModules.RNFSManager = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    readFile: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(async () => {}),
  };
  return jest.requireActual('react-native-fs');
});

const { RNFSManager } = NativeModules;
const MAX_BYTE_COUNT = 100;
const DOCUMENT = {
  uri: 'content://files/1',
  name: 'list #2.csv',
  size: MAX_BYTE_COUNT,
};
const COPY_PATH = '/app cache/import';

const pickTextFile = () => createFileService().pickTextFile(MAX_BYTE_COUNT);

const mockFileContent = (text, encoding) =>
  RNFSManager.readFile.mockResolvedValue(
    Buffer.from(text, encoding).toString('base64'),
  );

const createNativeError = code => Object.assign(new Error(code), { code });

beforeEach(() => {
  jest.clearAllMocks();
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///app%20cache/import' },
  ]);
  RNFSManager.stat.mockResolvedValue({ size: MAX_BYTE_COUNT });
  mockFileContent('bücher.de', 'utf8');
});

test('returns the name and text of a UTF-8 file at the size limit', async () => {
  expect(await pickTextFile()).toEqual({
    kind: 'picked',
    fileName: 'list #2.csv',
    text: 'bücher.de',
  });
});

test('allows all file types', async () => {
  await pickTextFile();

  expect(pick).toHaveBeenCalledWith({ type: types.allFiles });
});

test('copies the document to the cache under a fixed name', async () => {
  await pickTextFile();

  expect(keepLocalCopy).toHaveBeenCalledWith({
    files: [{ uri: DOCUMENT.uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
});

test('reads the copy from its percent-decoded path', async () => {
  await pickTextFile();

  expect(RNFSManager.readFile).toHaveBeenCalledWith(COPY_PATH);
});

test('deletes the copy after reading', async () => {
  await pickTextFile();

  expect(RNFSManager.unlink).toHaveBeenCalledWith(COPY_PATH);
});

test('keeps a byte order mark in the text', async () => {
  mockFileContent('\uFEFF{}', 'utf8');

  expect(await pickTextFile()).toMatchObject({ text: '\uFEFF{}' });
});

test.each([
  ['utf16le', '\uFEFFexample.com'],
  ['latin1', 'bücher.de'],
])('returns notUtf8 for a %s file', async (encoding, text) => {
  mockFileContent(text, encoding);

  expect(await pickTextFile()).toEqual({ kind: 'notUtf8' });
});

test('rejects on an I/O error and still deletes the copy', async () => {
  RNFSManager.readFile.mockRejectedValue(createNativeError('EUNSPECIFIED'));

  await expect(pickTextFile()).rejects.toThrow('EUNSPECIFIED');
  expect(RNFSManager.unlink).toHaveBeenCalledWith(COPY_PATH);
});

test('returns cancelled when the picker is dismissed', async () => {
  pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

  expect(await pickTextFile()).toEqual({ kind: 'cancelled' });
});

test('rejects on any other picker error', async () => {
  pick.mockRejectedValue(createNativeError('NULL_PRESENTER'));

  await expect(pickTextFile()).rejects.toThrow('NULL_PRESENTER');
});

test('rejects when keepLocalCopy resolves with an error status', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

  await expect(pickTextFile()).rejects.toThrow('ENOSPC');
});

test('does not copy a document whose reported size exceeds the limit', async () => {
  pick.mockResolvedValue([{ ...DOCUMENT, size: MAX_BYTE_COUNT + 1 }]);

  expect(await pickTextFile()).toEqual({ kind: 'tooLarge' });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('does not read an oversized document that has no reported size', async () => {
  pick.mockResolvedValue([{ ...DOCUMENT, size: null }]);
  RNFSManager.stat.mockResolvedValue({ size: MAX_BYTE_COUNT + 1 });

  expect(await pickTextFile()).toEqual({ kind: 'tooLarge' });
  expect(RNFSManager.readFile).not.toHaveBeenCalled();
});
