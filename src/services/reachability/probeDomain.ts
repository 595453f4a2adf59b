import type { HttpResponse, ProbeResult } from '../../types/status';
import type { AppServices } from '../appServices';
import { sendRequest } from './sendRequest';

type ProbeServices = Pick<AppServices, 'httpClient' | 'clock' | 'connectivity'>;

interface Attempt {
  response: HttpResponse | null;
  hasHeadTimedOut: boolean;
}

const URL_PREFIXES = ['https://', 'https://www.', 'http://', 'http://www.'];
const ATTEMPT_TIMEOUT_MS = 8000;

/** Sends HEAD unless `skipHead`, then GET if HEAD is rejected. Both share one timeout. */
const attemptUrl = async (
  url: string,
  skipHead: boolean,
  signal: AbortSignal,
  services: ProbeServices,
): Promise<Attempt> => {
  // axios's own `timeout` measures idle time on iOS and cannot interrupt DNS on Android.
  const controller = new AbortController();
  const abortAttempt = (): void => controller.abort();
  const timer = setTimeout(abortAttempt, ATTEMPT_TIMEOUT_MS);
  signal.addEventListener('abort', abortAttempt);
  try {
    const headResponse = skipHead
      ? null
      : await sendRequest('HEAD', url, controller.signal, services);
    if (headResponse && headResponse.httpCode < 400) {
      return { response: headResponse, hasHeadTimedOut: false };
    }
    if (controller.signal.aborted) {
      return { response: headResponse, hasHeadTimedOut: true };
    }
    const getResponse = await sendRequest(
      'GET',
      url,
      controller.signal,
      services,
    );
    return { response: getResponse ?? headResponse, hasHeadTimedOut: false };
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortAttempt);
  }
};

/** Tries the URL variants in order. The caller discards the result if `signal` aborts. */
export const probeDomain = async (
  asciiName: string,
  signal: AbortSignal,
  services: ProbeServices,
): Promise<ProbeResult> => {
  // If connectivity cannot be read, a response still counts but a failure does not.
  let isConnected = await services.connectivity.isConnected().catch(() => true);
  let skipHead = false;
  for (const prefix of URL_PREFIXES) {
    if (!isConnected || signal.aborted) {
      break;
    }
    const attempt: Attempt = await attemptUrl(
      prefix + asciiName,
      skipHead,
      signal,
      services,
    );
    if (attempt.response) {
      return attempt.response;
    }
    skipHead ||= attempt.hasHeadTimedOut;
    // Read after every failure: an outage can end before the last variant fails.
    isConnected = await services.connectivity.isConnected().catch(() => false);
  }
  return isConnected ? 'unreachable' : 'disconnected';
};
