import { createImportOptions } from '../../dev/sampleData/importOptions';
import { createRenewalEdit } from '../../src/rules/domainEdits';
import { parseJsonImport } from '../../src/rules/import/jsonImport';
import {
  deleteDomains,
  editDomains,
  saveDomain,
  undoEdit,
} from '../../src/state/thunks/domainThunks';
import { importDomains } from '../../src/state/thunks/importThunks';
import { changeSettings } from '../../src/state/thunks/settingsThunks';
import { checkAllDomains } from '../../src/state/thunks/statusThunks';
import { formatBackup, createFields, listIds } from '../helpers/records';

/** Creates the thunk that performs each type of operation on the real store. */
export const THUNK_CREATORS = {
  add: ({ fields }) => saveDomain(createFields(fields)),
  edit: ({ fields, targets }) =>
    saveDomain(createFields(fields), targets[0]?.id ?? 'unknown'),
  delete: ({ targets }) => deleteDomains(listIds(targets)),
  renew: ({ targets, yearCount }) =>
    editDomains(listIds(targets), createRenewalEdit(yearCount)),
  bulkChange: ({ targets, changes }) =>
    editDomains(listIds(targets), () => changes),
  undo: ({ lastEdit }) => undoEdit(lastEdit.undoLog),
  import:
    ({ records, policy }) =>
    (dispatch, getState) => {
      const text = formatBackup(...records);
      const parsed = parseJsonImport(
        text,
        createImportOptions(getState().settings.defaultCurrency),
      );
      return dispatch(importDomains(parsed, policy));
    },
  changeSettings:
    ({ changes }) =>
    async dispatch => ({ reminders: await dispatch(changeSettings(changes)) }),
  check: checkAllDomains,
  advanceClock:
    ({ hourCount }) =>
    async (_dispatch, _getState, { services }) => {
      jest.setSystemTime(Date.now() + hourCount * 3_600_000);
      services.notifier.deliverDueNotifications();
    },
};
