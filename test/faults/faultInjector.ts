const INTERCEPTED_METHODS = {
  storage: ['getItem', 'getAllKeys', 'setMany', 'removeMany'],
  notifier: [
    'getPermission',
    'requestPermission',
    'getPendingIds',
    'schedule',
    'cancel',
  ],
};

export const NO_FAULTS = {
  latenciesMs: [0],
  failingCallIndexes: [],
  crashCallIndex: Infinity,
};

export const waitForDelay = delayMs =>
  delayMs === 0
    ? Promise.resolve()
    : new Promise(resolve => setTimeout(resolve, delayMs));

/**
 * Delays and fails the storage and notifier calls of `services`. Every call from
 * `crashCallIndex` onwards fails, which has the same effects as a killed process.
 */
export const installFaultInjector = services => {
  let faults = NO_FAULTS;
  let callCount = 0;
  let failedMethods = [];

  const interceptCall = async method => {
    const callIndex = callCount++;
    const { latenciesMs, failingCallIndexes, crashCallIndex } = faults;
    await waitForDelay(latenciesMs[callIndex % latenciesMs.length]);
    if (failingCallIndexes.includes(callIndex) || callIndex >= crashCallIndex) {
      failedMethods.push(method);
      throw new Error(`Injected failure in ${method}`);
    }
  };

  for (const [serviceName, methods] of Object.entries(INTERCEPTED_METHODS)) {
    const service = services[serviceName];
    for (const method of methods) {
      const callOriginal = service[method].bind(service);
      service[method] = (...args) =>
        interceptCall(method).then(() => callOriginal(...args));
    }
  }

  return {
    setFaults(nextFaults) {
      faults = nextFaults;
      callCount = 0;
      failedMethods = [];
    },
    hasFailed: method => failedMethods.includes(method),
  };
};
