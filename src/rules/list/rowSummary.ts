import type { Domain, ExpiryState, IsoDate } from '../../types/domain';
import type { Status, StatusResult } from '../../types/status';
import { formatDate } from '../../utils/formatDate';
import { formatDaysLeft, getDaysLeft, getExpiryState } from '../expiry';
import { formatMoney } from '../money';
import { getStatus, hasServerError } from '../status';
import { formatResponseTime } from '../statusText';

interface CheckState {
  result: StatusResult | undefined;
  isChecking: boolean;
  showResponseTime: boolean;
}

export interface RowSummary {
  expiryState: ExpiryState;
  daysLeftText: string;
  expiryText: string;
  costText: string | null;
  /** Null while a check is pending. */
  status: Status | null;
  statusText: string;
  errorText: string | null;
  /** The whole row as one sentence, for screen readers. */
  accessibilityLabel: string;
}

const formatStatus = (
  domain: Domain,
  { result, isChecking, showResponseTime }: CheckState,
): string => {
  if (isChecking) {
    return 'Checking…';
  }
  if (!result) {
    return domain.statusCheckEnabled ? 'Unknown' : 'Check is off';
  }
  return showResponseTime && result.responseMs !== null
    ? `${result.status} · ${formatResponseTime(result.responseMs)}`
    : result.status;
};

export const summarizeRow = (
  domain: Domain,
  today: IsoDate,
  check: CheckState,
): RowSummary => {
  const daysLeft = getDaysLeft(domain.expiryDate, today);
  const daysLeftText = formatDaysLeft(daysLeft);
  const expiryText = formatDate(domain.expiryDate);
  const costText =
    domain.renewalCost === null
      ? null
      : formatMoney(domain.renewalCost, domain.currency);
  const statusText = formatStatus(domain, check);
  const errorText =
    !check.isChecking && hasServerError(check.result)
      ? `Error ${check.result?.httpCode}`
      : null;
  const labelParts = [
    domain.name,
    daysLeft > 0 ? `${daysLeftText} left` : daysLeftText,
    expiryText,
    domain.registrar,
    costText,
    statusText,
    errorText,
    domain.autoRenew && 'auto-renew on',
    domain.whoisPrivacy && 'WHOIS privacy on',
    !domain.willRenew && 'letting expire',
  ];
  return {
    expiryState: getExpiryState(daysLeft),
    daysLeftText,
    expiryText,
    costText,
    status: check.isChecking ? null : getStatus(check.result),
    statusText,
    errorText,
    accessibilityLabel: labelParts.filter(Boolean).join(', '),
  };
};
