const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.join(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
const HERMESC_DIRECTORY = 'node_modules/hermes-compiler/hermesc';
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runCommand = (command, args) =>
  execFileSync(command, args, { cwd: PROJECT_ROOT, stdio: 'inherit' });

const createBundle = (platform, bundlePath) =>
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // As in the Xcode and Gradle builds: hermesc does its own optimisation.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);

const isDevelopmentSource = sourcePath => {
  const segments = path.relative(PROJECT_ROOT, sourcePath).split(path.sep);
  return (
    ['dev', 'test'].includes(segments[0]) ||
    segments.includes('react-native-web')
  );
};

const assertNoDevelopmentSources = sourceMapPath => {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sources.filter(isDevelopmentSource);
  if (developmentSources.length > 0) {
    throw new Error(
      `${sourceMapPath} contains development sources:\n${developmentSources.join('\n')}`,
    );
  }
};

const compileBytecode = (bundlePath, bytecodePath) =>
  runCommand(
    path.join(
      PROJECT_ROOT,
      HERMESC_DIRECTORY,
      HERMESC_BY_HOST[process.platform],
    ),
    // -w: hermesc warns about every global that React Native defines at run time.
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );

for (const platform of PLATFORMS) {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });
  createBundle(platform, bundlePath);
  assertNoDevelopmentSources(`${bundlePath}.map`);
  compileBytecode(bundlePath, bytecodePath);

  const megabyteCount = fs.statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${megabyteCount.toFixed(2)} MB of Hermes bytecode`);
}
