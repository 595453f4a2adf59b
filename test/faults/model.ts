import { domainToASCII } from 'node:url';
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';

// The expected behaviour of the app. This file imports nothing from src/.

const DEFAULT_FIELDS = { category: 'General', tags: [], willRenew: true };

/** A record is `{ fields }`. Each change replaces `fields`, so its identity is a version. */
export const createModel = () => ({
  records: [],
  settings: { leadDays: [30, 15, 5, 1], reminderTime: '09:00' },
});

const findRecord = (model, name) =>
  model.records.find(
    ({ fields }) => domainToASCII(fields.name) === domainToASCII(name),
  );

const addYears = (date, yearCount) => {
  const year = Number(date.slice(0, 4)) + yearCount;
  const nextDate = `${year}${date.slice(4)}`;
  return year % 4 === 0 ? nextDate : nextDate.replace('02-29', '02-28');
};

/** Returns what an undo needs for each record that changed. */
const editRecords = (records, getChanges) =>
  records.flatMap(record => {
    const before = record.fields;
    const after = { ...before, ...getChanges(before) };
    if (isEqual(before, after)) {
      return [];
    }
    record.fields = after;
    return [{ record, before, after }];
  });

/** Each handler applies an acknowledged operation, and may return `{ refusal }` or `{ edits }`. */
export const MODEL_HANDLERS = {
  add: (model, { fields }) => {
    if (findRecord(model, fields.name)) {
      return { refusal: 'duplicateName' };
    }
    model.records.push({ fields: { ...DEFAULT_FIELDS, ...fields } });
  },

  edit: (model, { fields, targets: [target] }) => {
    if ((findRecord(model, fields.name) ?? target) !== target) {
      return { refusal: 'duplicateName' };
    }
    if (!model.records.includes(target)) {
      return { refusal: 'notFound' };
    }
    target.fields = { ...DEFAULT_FIELDS, ...fields };
  },

  delete: (model, { targets }) => {
    model.records = model.records.filter(record => !targets.includes(record));
  },

  renew: (_, { targets, yearCount }) => ({
    edits: editRecords(targets, ({ expiryDate }) => ({
      expiryDate: addYears(expiryDate, yearCount),
      willRenew: true,
    })),
  }),

  bulkChange: (_, { targets, changes }) => ({
    edits: editRecords(targets, () => changes),
  }),

  undo: (_, { lastEdit }) => {
    for (const { record, before, after } of lastEdit.edits) {
      if (record.fields === after) {
        record.fields = before;
      }
    }
  },

  import: (model, { records, policy }) => {
    for (const fields of uniqBy(records, ({ name }) => domainToASCII(name))) {
      const existing = findRecord(model, fields.name);
      if (!existing) {
        model.records.push({ fields: { ...DEFAULT_FIELDS, ...fields } });
      } else if (policy === 'replace') {
        existing.fields = { ...DEFAULT_FIELDS, ...fields };
      } else if (policy === 'update') {
        editRecords([existing], () => ({ expiryDate: fields.expiryDate }));
      }
    }
  },

  changeSettings: (model, { changes }) => {
    model.settings = { ...model.settings, ...changes };
  },
};
