const { createReadStream } = require('node:fs');
const { createServer } = require('node:http');
const Metro = require('metro');

const HOST = '127.0.0.1';
const PORT = Number(process.env.PORT ?? 8090);
const BUNDLE_PATH = '/dev/index.bundle?platform=web';

const STATIC_FILES = {
  '/': ['./index.html', 'text/html'],
  '/phone': ['./phone.html', 'text/html'],
  '/icon.svg': ['../../src/assets/icon.svg', 'image/svg+xml'],
  '/fonts/ionicons': [
    '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf',
    'font/ttf',
  ],
  '/fonts/roboto': [
    '@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2',
    'font/woff2',
  ],
};

const servePreview = async () => {
  const config = await Metro.loadConfig({
    config: require.resolve('./metro.config'),
  });
  const { middleware } = await Metro.createConnectMiddleware(config);

  const server = createServer((request, response) => {
    const staticFile = STATIC_FILES[request.url.split('?')[0]];
    if (staticFile) {
      const [modulePath, contentType] = staticFile;
      response.setHeader('Content-Type', contentType);
      createReadStream(require.resolve(modulePath)).pipe(response);
    } else {
      middleware(request, response, () => response.writeHead(404).end());
    }
  });

  server.listen(PORT, HOST, async () => {
    const address = `http://${HOST}:${PORT}`;
    // The first build is slow, so it happens before the address is printed.
    await (await fetch(address + BUNDLE_PATH)).arrayBuffer();
    console.log(`Dotkeep preview: ${address}`);
  });
};

servePreview();
