import type { StatusResult } from '../types/status';
import { formatInteger } from '../utils/formatNumber';
import { parseDomainName } from './domainName';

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
