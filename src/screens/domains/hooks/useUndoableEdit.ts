import { useRunChange } from '../../../hooks/useRunChange';
import type { DomainEdit } from '../../../rules/domainEdits';
import { editDomains, undoEdit } from '../../../state/thunks/domainThunks';
import type { Domain } from '../../../types/domain';

/** Resolves with true if the edit was stored. */
type ApplyEdit = (
  domains: Domain[],
  edit: DomainEdit,
  message: string,
) => Promise<boolean>;

/** Applies an edit and offers Undo in the toast. */
export const useUndoableEdit = (): ApplyEdit => {
  const runChange = useRunChange();
  return async (domains, edit, message) => {
    const domainIds = domains.map(({ id }) => id);
    const outcome = await runChange(editDomains(domainIds, edit), undoLog => ({
      kind: 'success',
      message,
      action: {
        label: 'Undo',
        onPress: () =>
          runChange(undoEdit(undoLog), () => ({
            kind: 'success',
            message: 'Change undone',
          })),
      },
    }));
    return outcome?.kind === 'saved';
  };
};
