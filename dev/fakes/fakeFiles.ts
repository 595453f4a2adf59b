import type {
  FileService,
  PickFileResult,
  TextFile,
} from '../../src/services/fileService';
import { createFaults } from './faults';

export class FakeFiles implements FileService {
  /** What the picker returns. */
  pickResult: PickFileResult = { kind: 'cancelled' };
  shareResult: 'shared' | 'cancelled' = 'shared';
  /** The files in the cache directory, oldest first. */
  sharedFiles: TextFile[] = [];
  readonly faults = createFaults<keyof FileService>();

  async pickTextFile(): Promise<PickFileResult> {
    this.faults.throwIfFailing('pickTextFile');
    return this.pickResult;
  }

  async shareTextFile(file: TextFile): Promise<'shared' | 'cancelled'> {
    this.faults.throwIfFailing('shareTextFile');
    this.sharedFiles.push(file);
    return this.shareResult;
  }

  async deleteSharedFiles(): Promise<void> {
    this.faults.throwIfFailing('deleteSharedFiles');
    this.sharedFiles = [];
  }
}
