import { Platform } from 'react-native';
import FileSystem from 'react-native-fs';
import Share from 'react-native-share';
import { createFileService } from './createFileService';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const FILE = { fileName: 'domains.csv', mimeType: 'text/csv', text: 'name' };

const files = createFileService();

beforeEach(() => {
  jest.clearAllMocks();
  Share.open.mockResolvedValue({ success: true });
});

describe('shareTextFile', () => {
  test('writes UTF-8 to the export directory in the cache', async () => {
    await files.shareTextFile(FILE);

    expect(FileSystem.mkdir).toHaveBeenCalledWith('/cache/exports');
    expect(FileSystem.writeFile).toHaveBeenCalledWith(
      '/cache/exports/domains.csv',
      'name',
      'utf8',
    );
  });

  test('replaces a lone surrogate and keeps a pair', async () => {
    await files.shareTextFile({ ...FILE, text: '😀\ud83d' });

    expect(FileSystem.writeFile.mock.lastCall[1]).toBe('😀\ufffd');
  });

  test('shares a file URL with an explicit type', async () => {
    await files.shareTextFile(FILE);

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/exports/domains.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  test('keeps the file for the target app to read', async () => {
    await files.shareTextFile(FILE);

    expect(FileSystem.unlink).not.toHaveBeenCalled();
  });

  test.each([
    ['ios', true, 'shared'],
    ['ios', false, 'cancelled'],
    ['android', true, 'shared'],
    ['android', false, 'shared'],
  ])('on %s maps success=%s to %s', async (platform, success, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    Share.open.mockResolvedValue({ success });

    expect(await files.shareTextFile(FILE)).toBe(expected);
  });

  test('rejects without opening the sheet when the write fails', async () => {
    FileSystem.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(files.shareTextFile(FILE)).rejects.toThrow('ENOSPC');
    expect(Share.open).not.toHaveBeenCalled();
  });
});

describe('deleteSharedFiles', () => {
  test('deletes the export directory', async () => {
    FileSystem.exists.mockResolvedValue(true);

    await files.deleteSharedFiles();

    expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/exports');
  });

  test('does nothing when the directory does not exist', async () => {
    FileSystem.exists.mockResolvedValue(false);

    await files.deleteSharedFiles();

    expect(FileSystem.unlink).not.toHaveBeenCalled();
  });
});
