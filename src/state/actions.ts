import { createAction } from '@reduxjs/toolkit';
import type { Domain } from '../types/domain';
import type { Settings } from '../types/settings';
import type { StatusResult } from '../types/status';

// Actions that several slices handle.

/** All stored data was read, or reset by Delete all data. */
export const dataLoaded = createAction<{
  domains: Domain[];
  settings: Settings;
  statusResults: StatusResult[];
}>('data/loaded');

export const domainsWritten = createAction<{
  domains: Domain[];
  /** Domains whose status results no longer apply. */
  staleDomainIds: string[];
}>('data/domainsWritten');
