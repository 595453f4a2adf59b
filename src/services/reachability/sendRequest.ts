import type { AxiosProgressEvent } from 'axios';
import type { HttpResponse } from '../../types/status';
import type { AppServices } from '../appServices';

const MAX_REDIRECT_URL_LENGTH = 300;

// A cached response would hide an unreachable host. React Native on iOS bypasses its cache
// only for a conditional request; no real ETag is expected to match this one.
const NO_CACHE_HEADERS = {
  Accept: '*/*',
  'Cache-Control': 'no-cache, no-store',
  'If-None-Match': '"0"',
};

/** Resolves with null if the connection fails or `signal` aborts before a response. */
export const sendRequest = async (
  method: 'HEAD' | 'GET',
  url: string,
  signal: AbortSignal,
  { httpClient, clock }: Pick<AppServices, 'httpClient' | 'clock'>,
): Promise<HttpResponse | null> => {
  const startTime = clock.getNow().getTime();
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let response: HttpResponse | null = null;

  const recordResponse = ({ status, responseURL }: XMLHttpRequest): void => {
    const isRedirect =
      Boolean(responseURL) && responseURL.replace(/\/$/, '') !== url;
    response ??= {
      httpCode: status,
      responseMs: clock.getNow().getTime() - startTime,
      checkedUrl: url,
      redirectUrl: isRedirect
        ? responseURL.slice(0, MAX_REDIRECT_URL_LENGTH)
        : null,
    };
  };

  // axios resolves only after the whole body, so the request ends at its first bytes.
  const handleDownloadProgress = ({ event }: AxiosProgressEvent): void => {
    if (event.target?.status) {
      recordResponse(event.target);
      abortRequest();
    }
  };

  signal.addEventListener('abort', abortRequest);
  try {
    const { request } = await httpClient.request({
      method,
      url,
      headers: NO_CACHE_HEADERS,
      signal: controller.signal,
      validateStatus: () => true,
      withCredentials: false,
      onDownloadProgress: handleDownloadProgress,
    });
    recordResponse(request);
  } catch {
    // DNS, TLS, refusal and timeout all mean the same here: no response.
  } finally {
    signal.removeEventListener('abort', abortRequest);
  }
  return response;
};
