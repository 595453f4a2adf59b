import type { Domain } from '../types/domain';
import type { ProbeResult, Status, StatusResult } from '../types/status';
import { indexById } from '../utils/indexById';

const MAX_ONLINE_RESPONSE_MS = 2000;

export const getStatus = (result: StatusResult | undefined): Status =>
  result?.status ?? 'Unknown';

export const createStatusResult = (
  domainId: string,
  probe: ProbeResult,
  checkedAt: string,
): StatusResult => {
  if (probe === 'unreachable' || probe === 'disconnected') {
    const status = probe === 'unreachable' ? 'Offline' : 'Unknown';
    return {
      domainId,
      status,
      responseMs: null,
      checkedUrl: null,
      redirectUrl: null,
      httpCode: null,
      checkedAt,
    };
  }
  const status = probe.responseMs <= MAX_ONLINE_RESPONSE_MS ? 'Online' : 'Slow';
  return { domainId, status, ...probe, checkedAt };
};

/** Unknown means that no request was answered or refused, so it is never reused. */
export const isResultFresh = (
  result: StatusResult | undefined,
  cacheMinutes: number,
  now: Date,
): boolean => {
  if (!result || result.status === 'Unknown') {
    return false;
  }
  const ageMs = now.getTime() - Date.parse(result.checkedAt);
  return ageMs >= 0 && ageMs < cacheMinutes * 60_000;
};

/** True if the domain was deleted, or its check was switched off, after `previous`. */
export const isCheckObsolete = (
  previous: Domain,
  next: Domain | undefined,
): boolean =>
  !next || (previous.statusCheckEnabled && !next.statusCheckEnabled);

/** The domains that a change deleted, renamed or excluded from checks. */
export const findStaleResultIds = (
  previousDomains: Domain[],
  nextDomains: Domain[],
): string[] => {
  // An edit leaves all other records at their index, so those need no comparison.
  const nextById = indexById(
    nextDomains.filter((next, index) => next !== previousDomains[index]),
  );
  return previousDomains
    .filter((previous, index) => previous !== nextDomains[index])
    .filter(previous => {
      const next = nextById.get(previous.id);
      return isCheckObsolete(previous, next) || next?.name !== previous.name;
    })
    .map(({ id }) => id);
};

export const hasServerError = (result: StatusResult | undefined): boolean =>
  (result?.httpCode ?? 0) >= 500;
