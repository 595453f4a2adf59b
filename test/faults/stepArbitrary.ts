import fc from 'fast-check';
import range from 'lodash/range';

/** Few names, so that they collide. The last two are spellings of one name. */
const NAMES = [
  'a.test',
  'b.test',
  'c.test',
  'd.test',
  'bücher.test',
  'xn--bcher-kva.test',
];

const getDate = dayOffset =>
  new Date(Date.UTC(2027, 0, 9 + dayOffset)).toISOString().slice(0, 10);

/** Large enough to be stored in chunks and to need more than 64 notifications. */
const LARGE_FILE_RECORDS = range(34).map(index => ({
  name: `large${index}.test`,
  expiryDate: getDate(40 + 11 * index),
  notes: '語😀'.repeat(1666),
}));

// Keeps the printed counterexample of a failure short.
LARGE_FILE_RECORDS[fc.toStringMethod] = () => 'LARGE_FILE_RECORDS';

const fields = fc.record({
  name: fc.constantFrom(...NAMES),
  expiryDate: fc.oneof(
    fc.integer({ min: -5, max: 500 }).map(getDate),
    fc.constantFrom('2027-03-01', '2028-02-29'),
  ),
  notes: fc.constantFrom('', 'note', '語😀'),
});

// Indexes into the portfolio, modulo its length.
const oneIndex = fc.tuple(fc.nat(39));
const manyIndexes = fc.array(fc.nat(39), { minLength: 1 });

const createOperation = (weight, type, properties = {}) => ({
  weight,
  arbitrary: fc.record({
    type: fc.constant(type),
    startDelayMs: fc.constantFrom(0, 0, 5, 40, 95),
    ...properties,
  }),
});

const operation = fc.oneof(
  createOperation(4, 'add', { fields }),
  createOperation(3, 'edit', { indexes: oneIndex, fields }),
  createOperation(2, 'delete', { indexes: fc.oneof(oneIndex, manyIndexes) }),
  createOperation(2, 'renew', {
    indexes: manyIndexes,
    yearCount: fc.integer({ min: 1, max: 10 }),
  }),
  createOperation(2, 'bulkChange', {
    indexes: manyIndexes,
    changes: fc.constantFrom(
      { willRenew: false },
      { willRenew: true },
      { category: 'Blog' },
      { tags: ['client'] },
    ),
  }),
  createOperation(3, 'undo'),
  createOperation(2, 'import', {
    policy: fc.constantFrom('skip', 'replace', 'update'),
    records: fc.oneof(
      {
        weight: 3,
        arbitrary: fc.array(fields, { minLength: 1, maxLength: 4 }),
      },
      fc.constant(LARGE_FILE_RECORDS),
    ),
  }),
  createOperation(2, 'changeSettings', {
    changes: fc.oneof(
      fc.record({ leadDays: fc.subarray([365, 90, 30, 15, 7, 5, 1]) }),
      fc.record({ reminderTime: fc.constantFrom('00:00', '09:00', '18:30') }),
    ),
  }),
  createOperation(2, 'check'),
  createOperation(1, 'advanceClock', {
    hourCount: fc.integer({ min: 1, max: 1500 }),
  }),
);

/** Call indexes count the storage and notifier calls of one step. */
const faults = fc.record({
  latenciesMs: fc.array(fc.nat(20), { minLength: 1, maxLength: 4 }),
  failingCallIndexes: fc.array(fc.oneof(fc.nat(8), fc.nat(100)), {
    maxLength: 3,
  }),
  crashCallIndex: fc.oneof(
    { weight: 9, arbitrary: fc.constant(Infinity) },
    fc.nat(20),
  ),
});

/** The operations of a step run concurrently. A step without any is a relaunch. */
export const stepArbitrary = fc.record({
  operations: fc.array(operation, { maxLength: 4 }),
  faults,
});
