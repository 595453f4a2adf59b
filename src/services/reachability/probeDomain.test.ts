import {
  createTestServices,
  installFakeClock,
  NOW,
} from '../../../test/helpers/testServices';
import { probeDomain } from './probeDomain';

const VARIANTS = [
  'https://site.test',
  'https://www.site.test',
  'http://site.test',
  'http://www.site.test',
];
const OK = { status: 200, delayMs: 100 };
const CONNECTION_ERROR = { delayMs: 10 };
const NO_RESPONSE = { delayMs: Infinity };

installFakeClock();

let services;

beforeEach(() => {
  services = createTestServices();
});

const runProbe = async (getResponse, signal = new AbortController().signal) => {
  services.network.getResponse = getResponse;
  const result = probeDomain('site.test', signal, services);
  await jest.runAllTimersAsync();
  return result;
};

const probeByMethod = responses => runProbe(({ method }) => responses[method]);
const listMethods = () => services.network.requests.map(({ method }) => method);
const getElapsedMs = () => Date.now() - NOW.getTime();

test('tries HEAD and then GET on each of the four variants, in order', async () => {
  expect(await runProbe(() => CONNECTION_ERROR)).toBe('unreachable');
  expect(services.network.requests).toEqual(
    VARIANTS.flatMap(url => ['HEAD', 'GET'].map(method => ({ method, url }))),
  );
});

test.each(VARIANTS)('stops when %s answers', async checkedUrl => {
  const result = await runProbe(({ url }) =>
    url === checkedUrl ? OK : CONNECTION_ERROR,
  );

  expect(result).toEqual({
    checkedUrl,
    httpCode: 200,
    responseMs: 100,
    redirectUrl: null,
  });
  expect(services.network.requests.at(-1)).toEqual({
    method: 'HEAD',
    url: checkedUrl,
  });
});

test.each([400, 404, 405, 500, 501, undefined])(
  'reports the code and time of GET when the status of HEAD is %p',
  async status => {
    const result = await probeByMethod({
      HEAD: { status, delayMs: 3000 },
      GET: OK,
    });

    expect(result).toMatchObject({
      checkedUrl: VARIANTS[0],
      httpCode: 200,
      responseMs: 100,
    });
  },
);

test('tries no further variant after 403 to both methods', async () => {
  expect(await runProbe(() => ({ status: 403 }))).toMatchObject({
    httpCode: 403,
  });
  expect(listMethods()).toEqual(['HEAD', 'GET']);
});

test.each([
  ['fails', CONNECTION_ERROR],
  ['times out', NO_RESPONSE],
])('keeps the response to HEAD when GET %s', async (_, GET) => {
  const result = await probeByMethod({
    HEAD: { status: 405, delayMs: 50 },
    GET,
  });

  expect(result).toMatchObject({
    checkedUrl: VARIANTS[0],
    httpCode: 405,
    responseMs: 50,
  });
});

test('shares one 8 s timeout between HEAD and GET', async () => {
  await probeByMethod({
    HEAD: { status: 405, delayMs: 5000 },
    GET: NO_RESPONSE,
  });

  expect(getElapsedMs()).toBe(8000);
});

test('excludes a timed-out HEAD from the response time', async () => {
  const result = await probeByMethod({ HEAD: NO_RESPONSE, GET: OK });

  expect(result).toMatchObject({ httpCode: 200, responseMs: 100 });
});

test('sends only GET after a HEAD has timed out', async () => {
  await runProbe(() => NO_RESPONSE);

  expect(listMethods()).toEqual(['HEAD', 'GET', 'GET', 'GET']);
});

test.each([Infinity, 7999])(
  'ends after 32 s when each request fails after %p ms',
  async delayMs => {
    expect(await runProbe(() => ({ delayMs }))).toBe('unreachable');
    expect(getElapsedMs()).toBe(32_000);
  },
);

test('sends nothing without a connection', async () => {
  services.network.isOnline = false;

  expect(await runProbe(() => OK)).toBe('disconnected');
  expect(listMethods()).toEqual([]);
});

test.each(VARIANTS)(
  'reports an outage that affects only %s as disconnected',
  async outageUrl => {
    const result = await runProbe(({ url }) => {
      services.network.isOnline = url !== outageUrl;
      return CONNECTION_ERROR;
    });

    expect(result).toBe('disconnected');
  },
);

test('aborts the active request and sends no more when the signal aborts', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 500);

  await runProbe(() => NO_RESPONSE, controller.signal);

  expect(listMethods()).toEqual(['HEAD']);
  expect(getElapsedMs()).toBe(500);
});
