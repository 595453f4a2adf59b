export type PickFileResult =
  | { kind: 'picked'; fileName: string; text: string }
  | { kind: 'cancelled' }
  | { kind: 'tooLarge' }
  | { kind: 'notUtf8' };

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface FileService {
  /** Opens the system picker. A file over `maxByteCount` is not read. */
  pickTextFile(maxByteCount: number): Promise<PickFileResult>;
  /**
   * Writes `file` to the cache directory and opens the share sheet. Android does not
   * report cancellation, so there the result is always 'shared'.
   */
  shareTextFile(file: TextFile): Promise<'shared' | 'cancelled'>;
  /** Deletes the files that `shareTextFile` wrote. */
  deleteSharedFiles(): Promise<void>;
}
