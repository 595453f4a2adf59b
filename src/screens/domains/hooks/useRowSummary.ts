import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { summarizeRow } from '../../../rules/list/rowSummary';
import type { RowSummary } from '../../../rules/list/rowSummary';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/domainSelectors';
import {
  selectIsCheckPending,
  selectStatusResult,
} from '../../../state/selectors/statusSelectors';
import type { Domain } from '../../../types/domain';

/** Subscribes to the result of `domain` only, so a result re-renders one row. */
export const useRowSummary = (domain: Domain): RowSummary => {
  const today = useAppSelector(selectToday);
  const showResponseTime = useAppSelector(
    state => state.settings.showResponseTime,
  );
  const result = useFocusedSelector(state =>
    selectStatusResult(state, domain.id),
  );
  const isChecking = useFocusedSelector(state =>
    selectIsCheckPending(state, domain.id),
  );
  return summarizeRow(domain, today, { result, isChecking, showResponseTime });
};
