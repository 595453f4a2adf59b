import type { Domain } from '../types/domain';
import type { ProbeResult, Status, StatusResult } from '../types/status';
import { formatInteger } from '../utils/formatNumber';
import { indexById } from '../utils/indexById';
import { parseDomainName } from './domainName';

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

export const formatResponseTime = (responseMs: number): string =>
  `${formatInteger(responseMs)} ms`;

const explainHttpCode = (httpCode: number): string => {
  if (httpCode >= 500) {
    return `The server answered with error ${httpCode}, so the site may be broken.`;
  }
  return [401, 403, 429].includes(httpCode)
    ? `The server refused the check with code ${httpCode}. The site may need a login or block automated visits.`
    : `The server answered with error ${httpCode}, so the home page may be missing.`;
};

/** What the user should know about a site that answered. */
export const listResponseWarnings = ({
  httpCode,
  checkedUrl,
  redirectUrl,
}: StatusResult): string[] => {
  if (httpCode === null || checkedUrl === null) {
    return [];
  }
  const finalUrl = redirectUrl ?? checkedUrl;
  const target = parseDomainName(finalUrl);
  const isSameSite =
    target?.asciiName === parseDomainName(checkedUrl)?.asciiName;
  const hasHttps =
    checkedUrl.startsWith('https://') ||
    (isSameSite && finalUrl.startsWith('https://'));

  const warnings: string[] = [];
  if (httpCode >= 400) {
    warnings.push(explainHttpCode(httpCode));
  }
  if (!hasHttps) {
    warnings.push(
      'It answered over http only. Its https certificate may be missing or expired.',
    );
  }
  if (!isSameSite) {
    warnings.push(`It redirects to another site: ${target?.name ?? finalUrl}.`);
  }
  return warnings;
};
