import fc from 'fast-check';
import { launchStore } from '../helpers/launchStore';
import {
  createTestServices,
  installFakeClock,
  NOW,
} from '../helpers/testServices';
import { installFaultInjector, NO_FAULTS, waitForDelay } from './faultInjector';
import {
  assertPendingMatchesPlan,
  assertStateMatchesModel,
} from './invariants';
import { createModel, MODEL_HANDLERS } from './model';
import { THUNK_CREATORS } from './operationThunks';
import { stepArbitrary } from './stepArbitrary';

const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 200);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_MS = 120_000 + RUN_COUNT * 1000;
const NO_EDIT = { undoLog: new Map(), edits: [] };

installFakeClock();

const runWithTimers = async promise =>
  (await Promise.all([promise, jest.runAllTimersAsync()]))[0];

const relaunchApp = async (context, faults = NO_FAULTS) => {
  const { services, injector, model } = context;
  injector.setFaults(faults);
  services.notifier.deliverDueNotifications();
  context.store = await runWithTimers(launchStore(services));
  context.lastEdit = NO_EDIT;

  const state = context.store.getState();
  if (
    state.runtime.load.kind === 'unreadable' &&
    injector.hasFailed('getItem')
  ) {
    await relaunchApp(context);
    return;
  }
  expect(state.runtime.load.kind).toBe('ready');
  assertStateMatchesModel(state, model);
  if (faults === NO_FAULTS) {
    assertPendingMatchesPlan(services.notifier, model);
  }
};

/** Resolves with each operation and its result, in the order that they were dispatched. */
const dispatchOperations = async (
  { store, model: { records }, lastEdit },
  operations,
) => {
  const dispatched = [];
  const dispatchOperation = async ({
    startDelayMs,
    indexes = [],
    ...parameters
  }) => {
    const targets = records.filter((_, recordIndex) =>
      indexes.some(index => index % records.length === recordIndex),
    );
    const entry = { operation: { ...parameters, targets, lastEdit } };
    await waitForDelay(startDelayMs);
    dispatched.push(entry);
    try {
      entry.outcome = await store.dispatch(
        THUNK_CREATORS[parameters.type](entry.operation),
      );
    } catch (error) {
      entry.error = error;
    }
  };
  await runWithTimers(Promise.all(operations.map(dispatchOperation)));
  return dispatched;
};

/** Applies an acknowledged operation to the model, and skips a rejected one. */
const updateModel = (context, { operation, outcome, error }) => {
  if (error) {
    expect(error.message).toBe('Injected failure in setMany');
    return;
  }
  const { refusal, edits } =
    MODEL_HANDLERS[operation.type]?.(context.model, operation) ?? {};
  expect(outcome?.reason).toBe(refusal);
  if (edits) {
    context.lastEdit = { undoLog: outcome.details, edits };
  }
};

const runOperations = async (context, { operations, faults }) => {
  const { services, injector, model, store } = context;
  injector.setFaults(faults);
  services.notifier.deliverDueNotifications();
  const results = await dispatchOperations(context, operations);
  results.forEach(result => updateModel(context, result));
  // The app chooses the id of a new record, which must not change afterwards.
  model.records.forEach((record, index) => {
    record.id ??= store.getState().domains[index]?.id;
  });
  assertStateMatchesModel(store.getState(), model);

  const syncOutcomes = results.flatMap(
    ({ outcome }) => outcome?.reminders ?? [],
  );
  const isSynced =
    syncOutcomes.length > 0 &&
    syncOutcomes.every(outcome => outcome === 'scheduled');
  if (isSynced && operations.every(({ type }) => type !== 'advanceClock')) {
    assertPendingMatchesPlan(services.notifier, model);
  }
  if (Number.isFinite(faults.crashCallIndex)) {
    await relaunchApp(context);
  }
};

const runSequence = async steps => {
  jest.setSystemTime(NOW);
  const services = createTestServices();
  const context = {
    services,
    injector: installFaultInjector(services),
    model: createModel(),
  };
  await relaunchApp(context);
  for (const step of steps) {
    await (step.operations.length === 0
      ? relaunchApp(context, step.faults)
      : runOperations(context, step));
  }
  await relaunchApp(context);
};

test(
  `keeps exactly the acknowledged changes and their reminders in ${RUN_COUNT} sequences with faults`,
  async () => {
    const steps = fc.array(stepArbitrary, {
      minLength: 1,
      maxLength: 15,
      size: 'max',
    });

    await fc.assert(fc.asyncProperty(steps, runSequence), {
      seed: SEED,
      numRuns: RUN_COUNT,
    });
  },
  TIMEOUT_MS,
);
