import {
  MAX_DOMAIN_COUNT,
  MAX_STORED_CHARACTER_COUNT,
} from '../../rules/limits';
import { findStaleResultIds } from '../../rules/status';
import type { Domain } from '../../types/domain';
import { domainsWritten } from '../actions';
import { listStatusResults } from '../slices/statusSlice';
import type { AppThunk } from '../store';
import { assertDataLoaded } from './assertDataLoaded';
import { requestPermissionAndSync } from './permissionThunks';
import type { SyncOutcome } from './syncReminders';

export interface Refusal {
  kind: 'refused';
  reason: 'duplicateName' | 'notFound' | 'domainCount' | 'characterCount';
}

interface Change<Details> {
  kind: 'changed';
  /** The whole portfolio after the change. */
  domains: Domain[];
  /** Passed through to the caller. */
  details: Details;
}

type ComputeChange<Details> = (
  domains: Domain[],
  context: { now: Date; createId: () => string },
) => Change<Details> | Refusal;

export type ChangeOutcome<Details> =
  { kind: 'saved'; details: Details; reminders: SyncOutcome } | Refusal;

export type DomainThunk<Details> = AppThunk<Promise<ChangeOutcome<Details>>>;

const writeChange =
  <Details>(
    computeChange: ComputeChange<Details>,
  ): AppThunk<Promise<Change<Details> | Refusal>> =>
  (
    dispatch,
    getState,
    { services: { clock, createId }, storage, enqueueWrite },
  ) =>
    enqueueWrite(async () => {
      const state = getState();
      assertDataLoaded(state);
      const change = computeChange(state.domains, {
        now: clock.getNow(),
        createId,
      });
      if (change.kind === 'refused') {
        return change;
      }
      if (change.domains.length > MAX_DOMAIN_COUNT) {
        return { kind: 'refused', reason: 'domainCount' };
      }
      const text = JSON.stringify(change.domains);
      if (text.length > MAX_STORED_CHARACTER_COUNT) {
        return { kind: 'refused', reason: 'characterCount' };
      }

      const staleDomainIds = findStaleResultIds(state.domains, change.domains);
      await storage.write(
        staleDomainIds.length === 0
          ? { domains: text }
          : {
              domains: text,
              status: JSON.stringify(
                listStatusResults(state.status, staleDomainIds),
              ),
            },
      );
      dispatch(domainsWritten({ domains: change.domains, staleDomainIds }));
      return change;
    });

/**
 * The path of every change to the portfolio: one write, then one reminder sync.
 * It rejects only if the write fails, and then nothing has changed.
 */
export const changeDomains =
  <Details>(computeChange: ComputeChange<Details>): DomainThunk<Details> =>
  async dispatch => {
    const change = await dispatch(writeChange(computeChange));
    if (change.kind === 'refused') {
      return change;
    }
    const reminders = await dispatch(requestPermissionAndSync());
    return { kind: 'saved', details: change.details, reminders };
  };
