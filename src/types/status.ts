import type { IsoDateTime } from './domain';

export const STATUSES = ['Online', 'Slow', 'Offline', 'Unknown'] as const;

export type Status = (typeof STATUSES)[number];

export interface StatusResult {
  domainId: string;
  status: Status;
  responseMs: number | null;
  /** The URL variant that answered. */
  checkedUrl: string | null;
  /** The URL that `checkedUrl` redirected to; null without a redirect. */
  redirectUrl: string | null;
  httpCode: number | null;
  checkedAt: IsoDateTime;
}

/** Results by domain id. */
export type StatusResults = Record<string, StatusResult | undefined>;

export interface HttpResponse {
  httpCode: number;
  responseMs: number;
  checkedUrl: string;
  redirectUrl: string | null;
}

/** 'disconnected' means that the device, not the domain, had no connection. */
export type ProbeResult = HttpResponse | 'unreachable' | 'disconnected';
