/** Decides which calls to a fake service fail. */
export interface Faults<Operation extends string> {
  /** Makes the next call of `operation` fail. */
  failNext(operation: Operation): void;
  /** Makes every call fail for which `predicate` returns true. */
  failWhen(predicate: (operation: Operation) => boolean): void;
  throwIfFailing(operation: Operation): void;
}

export const createFaults = <Operation extends string>(): Faults<Operation> => {
  const nextFailures = new Set<Operation>();
  let shouldFail: (operation: Operation) => boolean = () => false;
  return {
    failNext: operation => nextFailures.add(operation),
    failWhen(predicate) {
      shouldFail = predicate;
    },
    throwIfFailing(operation) {
      if (nextFailures.delete(operation) || shouldFail(operation)) {
        throw new Error(`Injected failure in ${operation}`);
      }
    },
  };
};
