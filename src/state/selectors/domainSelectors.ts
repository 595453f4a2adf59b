import { createSelector } from '@reduxjs/toolkit';
import { findUnconfirmedAutoRenewals } from '../../rules/domainEdits';
import { groupByRegistrar, countByTag } from '../../rules/list/segments';
import { computeStatistics } from '../../rules/statistics/computeStatistics';
import type { Domain, IsoDate } from '../../types/domain';
import { indexById } from '../../utils/indexById';
import type { RootState } from '../store';

export const selectDomains = (state: RootState): Domain[] => state.domains;

export const selectHasDomains = (state: RootState): boolean =>
  state.domains.length > 0;

export const selectToday = (state: RootState): IsoDate => state.runtime.today;

export const selectDomainsById = createSelector(
  [selectDomains],
  indexById<Domain>,
);

export const selectDomain = (
  state: RootState,
  domainId: string,
): Domain | undefined => selectDomainsById(state).get(domainId);

export const selectRegistrarSegments = createSelector(
  [selectDomains],
  groupByRegistrar,
);

export const selectRegistrarNames = createSelector(
  [selectRegistrarSegments],
  segments => segments.flatMap(({ filter }) => filter.registrar ?? []),
);

export const selectTagSegments = createSelector([selectDomains], countByTag);

export const selectUnconfirmedAutoRenewals = createSelector(
  [selectDomains, selectToday],
  findUnconfirmedAutoRenewals,
);

export const selectStatistics = createSelector(
  [selectDomains, selectToday],
  computeStatistics,
);
