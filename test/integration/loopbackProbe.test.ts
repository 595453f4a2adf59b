import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import XMLHttpRequest from 'xhr2';
import { probeDomain } from '../../src/services/reachability/probeDomain';

// axios detects XMLHttpRequest when it loads, so it is required after this assignment.
global.XMLHttpRequest = XMLHttpRequest;
const axios = require('axios');

const services = {
  httpClient: axios.create({ adapter: 'xhr' }),
  clock: { getNow: () => new Date() },
  connectivity: { isConnected: async () => true },
};

let server;
let requests;

/** Connects every URL to `server` over plain TCP, so there is no DNS lookup or external traffic. */
const createLoopbackAgent = protocol =>
  Object.assign(new http.Agent(), {
    protocol,
    createConnection: () => net.connect(server.address().port, '127.0.0.1'),
  });

XMLHttpRequest.nodejsSet({
  httpAgent: createLoopbackAgent('http:'),
  httpsAgent: createLoopbackAgent('https:'),
});

beforeEach(async () => {
  jest.useFakeTimers();
  requests = [];
  server = http.createServer(request => requests.push(request));
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(async () => {
  server.closeAllConnections();
  await once(server.close(), 'close');
});

const probeServer = handleRequest => {
  server.on('request', handleRequest);
  return probeDomain('site.test', new AbortController().signal, services);
};

const probeServerWithoutHead = handleGet =>
  probeServer((request, response) =>
    request.method === 'HEAD'
      ? response.writeHead(405).end()
      : handleGet(response),
  );

const listMethods = () => requests.map(({ method }) => method);

test.each([200, 304])('accepts %i to HEAD', async httpCode => {
  const result = await probeServer((_, response) =>
    response.writeHead(httpCode).end(),
  );

  expect(result).toMatchObject({
    httpCode,
    checkedUrl: 'https://site.test',
    redirectUrl: null,
  });
  expect(listMethods()).toEqual(['HEAD']);
});

test('sends headers that bypass HTTP caches', async () => {
  await probeServer((_, response) => response.end());

  expect(requests[0].headers).toMatchObject({
    'cache-control': 'no-cache, no-store',
    'if-none-match': '"0"',
  });
});

test.each([200, 503])('reports %i to GET after 405 to HEAD', async httpCode => {
  const result = await probeServerWithoutHead(response =>
    response.writeHead(httpCode).end('body'),
  );

  expect(result).toMatchObject({ httpCode });
  expect(listMethods()).toEqual(['HEAD', 'GET']);
});

test('falls back to GET when the server resets HEAD', async () => {
  const result = await probeServer(({ method, socket }, response) =>
    method === 'HEAD' ? socket.resetAndDestroy() : response.end(),
  );

  expect(result).toMatchObject({
    httpCode: 200,
    checkedUrl: 'https://site.test',
  });
});

test('reports a server that resets every connection as unreachable', async () => {
  expect(await probeServer(({ socket }) => socket.resetAndDestroy())).toBe(
    'unreachable',
  );
  expect(requests).toHaveLength(8);
});

test('times out on each variant of a server that never responds', async () => {
  expect(await probeServer(() => jest.advanceTimersByTime(8000))).toBe(
    'unreachable',
  );
  expect(listMethods()).toEqual(['HEAD', 'GET', 'GET', 'GET']);
});

test('closes the connection at the first bytes of an endless body', async () => {
  let connectionClosed;
  const result = await probeServerWithoutHead(response => {
    connectionClosed = once(response, 'close');
    const writeChunk = () => response.write(Buffer.alloc(100_000));
    response.on('drain', writeChunk);
    writeChunk();
  });

  expect(result).toMatchObject({ httpCode: 200 });
  await expect(connectionClosed).resolves.toEqual([]);
});

test('follows a redirect and reports its target', async () => {
  const location = 'https://parked.test/offer';
  const result = await probeServer(({ headers }, response) =>
    headers.host === 'site.test'
      ? response.writeHead(301, { location }).end()
      : response.end(),
  );

  expect(result).toMatchObject({
    httpCode: 200,
    checkedUrl: 'https://site.test',
    redirectUrl: location,
  });
});
