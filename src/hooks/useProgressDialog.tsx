import { useOverlays } from '../components/modals/overlayContext';
import { ProgressDialog } from '../components/modals/ProgressDialog';
import { waitForPaint } from '../utils/waitForPaint';

type RunWithProgress = <Result>(
  label: string,
  recordCount: number,
  task: () => Result | Promise<Result>,
) => Promise<Result>;

// Work on fewer records ends so soon that a dialog would only flash.
const MIN_RECORD_COUNT = 1000;

/** Shows a progress dialog before `task` blocks the thread. Pass Infinity for an unknown `recordCount`. */
export const useProgressDialog = (): RunWithProgress => {
  const { openOverlay } = useOverlays();
  return async (label, recordCount, task) => {
    if (recordCount < MIN_RECORD_COUNT) {
      return task();
    }
    const closeDialog = openOverlay(<ProgressDialog label={label} />);
    try {
      await waitForPaint();
      return await task();
    } finally {
      closeDialog();
    }
  };
};
