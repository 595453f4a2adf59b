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
   * Queues one step of a run, which then calls `enqueueCheck`. Steps are released
   * only as fast as slots free up, so a single check never waits behind a run.
   */
  enqueueRunStep(step: CheckTask): Promise<CheckOutcome>;
  /** Aborts running tasks. They and the queued ones resolve with 'cancelled'. */
  cancelAll(): void;
}

export const createCheckQueue = (): CheckQueue => {
  const limitChecks = pLimit(MAX_CONCURRENT_CHECK_COUNT);
  const limitRunSteps = pLimit(MAX_CONCURRENT_CHECK_COUNT);
  let controller = new AbortController();
  let checksByDomainId = new Map<string, Promise<CheckOutcome>>();

  const runTask = async (
    task: CheckTask,
    signal: AbortSignal,
  ): Promise<CheckOutcome> => (signal.aborted ? 'cancelled' : task(signal));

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

    enqueueRunStep: step => limitRunSteps(runTask, step, controller.signal),

    cancelAll() {
      controller.abort();
      controller = new AbortController();
      checksByDomainId = new Map();
    },
  };
};
