import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { DocumentPickerResponse } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import FileSystem from 'react-native-fs';
import Share from 'react-native-share';
import type { FileService, PickFileResult } from '../fileService';

const EXPORT_DIRECTORY = `${FileSystem.CachesDirectoryPath}/exports`;
// Fixed, because on Android react-native-fs cannot open a name containing # or ?.
const COPY_FILE_NAME = 'import';

const pickDocument = async (): Promise<DocumentPickerResponse | null> => {
  try {
    // A JSON or CSV filter disables valid files on some Android devices.
    const [document] = await pick({ type: types.allFiles });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
};

/** Returns the path of the copy. */
const copyToCache = async (uri: string): Promise<string> => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
  }
  // localUri is percent-encoded, and react-native-fs does not decode it.
  return decodeURIComponent(copy.localUri);
};

const readTextFile = async (
  path: string,
  fileName: string,
): Promise<PickFileResult> => {
  try {
    const text = await FileSystem.readFile(path, 'utf8');
    return { kind: 'picked', fileName, text };
  } catch (error) {
    // Native I/O errors have a code. The decoder runs in JavaScript and sets none.
    if (isErrorWithCode(error)) {
      throw error;
    }
    return { kind: 'notUtf8' };
  }
};

const pickTextFile: FileService['pickTextFile'] = async maxByteCount => {
  const document = await pickDocument();
  if (document === null) {
    return { kind: 'cancelled' };
  }
  if (document.size !== null && document.size > maxByteCount) {
    return { kind: 'tooLarge' };
  }

  const path = await copyToCache(document.uri);
  try {
    // Some Android document providers report no size.
    const { size } = await FileSystem.stat(path);
    if (size > maxByteCount) {
      return { kind: 'tooLarge' };
    }
    return await readTextFile(path, document.name ?? COPY_FILE_NAME);
  } finally {
    await FileSystem.unlink(path);
  }
};

/** The UTF-8 encoder of react-native-fs throws on half of a surrogate pair. */
const replaceLoneSurrogates = (text: string): string =>
  text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, match =>
    match.length === 2 ? match : '\ufffd',
  );

const shareTextFile: FileService['shareTextFile'] = async file => {
  const path = `${EXPORT_DIRECTORY}/${file.fileName}`;
  await FileSystem.mkdir(EXPORT_DIRECTORY);
  await FileSystem.writeFile(path, replaceLoneSurrogates(file.text), 'utf8');

  // The file is kept: an Android target can read it after this resolves.
  const { success } = await Share.open({
    url: `file://${path}`,
    type: file.mimeType,
    failOnCancel: false,
  });
  // On Android, success is false unless the target app sets RESULT_OK, which
  // most do not. A completed share is then identical to a dismissed sheet.
  return success || Platform.OS === 'android' ? 'shared' : 'cancelled';
};

const deleteSharedFiles = async (): Promise<void> => {
  if (await FileSystem.exists(EXPORT_DIRECTORY)) {
    await FileSystem.unlink(EXPORT_DIRECTORY);
  }
};

export const createFileService = (): FileService => ({
  pickTextFile,
  shareTextFile,
  deleteSharedFiles,
});
