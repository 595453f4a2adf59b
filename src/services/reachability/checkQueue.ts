import times from 'lodash/times';
import pLimit from 'p-limit';

const MAX_CONCURRENT_CHECK_COUNT = 4;

export type CheckOutcome = 'finished' | 'disconnected' | 'cancelled';

type CheckTask = (signal: AbortSignal) => Promise<CheckOutcome>;

export interface CheckQueue {
  /** True if `enqueueCheck` would join an existing check. */
  hasCheck(domainId: string): boolean;
  /** Runs `check` in the next free slot, or joins the unfinished check of `domainId`. */
  enqueueCheck(domainId: string, check: CheckTask): Promise<CheckOutcome>;
  /**
   * Appends `steps`, which each call `enqueueCheck`, to the run. They start only as
   * slots free up, so a single check never waits behind a run.
   */
  enqueueRun(steps: CheckTask[]): Promise<CheckOutcome>;
  /** Aborts running tasks. They and the queued ones resolve with 'cancelled'. */
  cancelAll(): void;
}

export const createCheckQueue = (): CheckQueue => {
  const limitChecks = pLimit(MAX_CONCURRENT_CHECK_COUNT);
  const limitRunWorkers = pLimit(MAX_CONCURRENT_CHECK_COUNT);
  let controller = new AbortController();
  let checksByDomainId = new Map<string, Promise<CheckOutcome>>();
  let runSteps: CheckTask[] = [];

  const runTask = async (
    task: CheckTask,
    signal: AbortSignal,
  ): Promise<CheckOutcome> => (signal.aborted ? 'cancelled' : task(signal));

  const runWorker = async (signal: AbortSignal): Promise<CheckOutcome> => {
    while (!signal.aborted) {
      const step = runSteps.shift();
      if (!step) {
        return 'finished';
      }
      if ((await step(signal)) === 'disconnected') {
        return 'disconnected';
      }
    }
    return 'cancelled';
  };

  return {
    hasCheck: domainId => checksByDomainId.has(domainId),

    enqueueCheck(domainId, check) {
      // Captured so that a cancelled check cannot delete the entry of a later one.
      const checks = checksByDomainId;
      const outcome =
        checks.get(domainId) ??
        limitChecks(runTask, check, controller.signal).finally(() =>
          checks.delete(domainId),
        );
      checks.set(domainId, outcome);
      return outcome;
    },

    async enqueueRun(steps) {
      runSteps = runSteps.concat(steps);
      const outcomes = await Promise.all(
        times(MAX_CONCURRENT_CHECK_COUNT, () =>
          limitRunWorkers(runWorker, controller.signal),
        ),
      );
      if (outcomes.includes('disconnected')) {
        return 'disconnected';
      }
      return outcomes.includes('cancelled') ? 'cancelled' : 'finished';
    },

    cancelAll() {
      controller.abort();
      controller = new AbortController();
      checksByDomainId = new Map();
      runSteps = [];
    },
  };
};
