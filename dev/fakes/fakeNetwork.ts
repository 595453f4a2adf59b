import axios, { AxiosError, CanceledError } from 'axios';
import type {
  AxiosInstance,
  AxiosResponse,
  InternalAxiosRequestConfig,
} from 'axios';
import type { Connectivity } from '../../src/services/appServices';

export interface FakeRequest {
  method: string;
  url: string;
}

export interface FakeResponse {
  /** Without a status, the connection fails after the delay. */
  status?: number;
  /** Infinity never answers. */
  delayMs?: number;
  redirectUrl?: string;
}

const waitForDelay = (
  delayMs: number,
  { signal }: InternalAxiosRequestConfig,
): Promise<void> =>
  new Promise((resolve, reject) => {
    const timer = Number.isFinite(delayMs)
      ? setTimeout(resolve, delayMs)
      : undefined;
    signal?.addEventListener?.('abort', () => {
      clearTimeout(timer);
      reject(new CanceledError());
    });
  });

/** Connectivity, and an axios instance whose adapter sends nothing. */
export class FakeNetwork implements Connectivity {
  isOnline = true;
  getResponse: (request: FakeRequest) => FakeResponse = () => ({
    status: 200,
    delayMs: 100,
  });
  maxActiveCount = 0;
  readonly requests: FakeRequest[] = [];
  readonly httpClient: AxiosInstance = axios.create({
    adapter: config => this.handleRequest(config),
  });
  private activeCount = 0;

  async isConnected(): Promise<boolean> {
    return this.isOnline;
  }

  private async handleRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const request = {
      method: String(config.method).toUpperCase(),
      url: String(config.url),
    };
    this.requests.push(request);
    const { status, delayMs = 0, redirectUrl } = this.getResponse(request);

    this.activeCount += 1;
    this.maxActiveCount = Math.max(this.maxActiveCount, this.activeCount);
    try {
      await waitForDelay(delayMs, config);
    } finally {
      this.activeCount -= 1;
    }
    if (status === undefined || !this.isOnline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const responseURL = redirectUrl ?? `${request.url}/`;
    return {
      status,
      statusText: '',
      data: '',
      headers: {},
      config,
      request: { status, responseURL },
    };
  }
}
