// Runs the steps of a release build that need neither Xcode nor the Android SDK.
import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { relative, sep } from 'node:path';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build/native';
const HERMESC_PATHS: Record<string, string> = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};
const DEVELOPMENT_MODULE_PATTERNS = [
  /^(bench|dev|e2e|scripts|test)\//,
  /^src\/.*\.test\./,
  /node_modules\/(react-dom|react-native-web|sql\.js)\//,
];

function readJson(path: string) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Returns the standard output. Diagnostics go to the terminal. */
function runCommand(command: string, commandArguments: string[]): string {
  const { status, stdout, error } = spawnSync(command, commandArguments, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) {
    throw (
      error ?? new Error(`${command} ${commandArguments.join(' ')} exited with status ${status}`)
    );
  }
  return stdout;
}

function runReactNativeCli(cliArguments: string[]): string {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments]);
}

function assertEmpty(items: string[], description: string) {
  if (items.length > 0) {
    throw new Error(`${description}:\n${items.join('\n')}`);
  }
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(`node_modules/${packageName}`).some(
    entry => entry === 'android' || entry.endsWith('.podspec'),
  );
}

function checkAutolinking() {
  const linkedLibraries = JSON.parse(runReactNativeCli(['config'])).dependencies;
  const nativeLibraries = Object.keys(readJson('package.json').dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  for (const platform of PLATFORMS) {
    assertEmpty(
      nativeLibraries.filter(name => !linkedLibraries[name]?.platforms[platform]),
      `Native libraries that do not autolink on ${platform}`,
    );
  }
  console.log(`autolinking: ${nativeLibraries.length} native libraries on both platforms`);
}

/** Returns the paths of the bundled modules, relative to the project. */
function buildBundle(platform: string, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}`,
  ]);
  const sourcePaths: string[] = readJson(sourceMapPath).sources;
  return sourcePaths.map(path => relative('.', path).replaceAll(sep, '/'));
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-emit-binary', '-O', '-output-source-map', '-w'];
  runCommand(HERMESC_PATHS[process.platform]!, [...flags, '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}

function checkBundle(platform: string) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const modulePaths = buildBundle(platform, bundlePath);
  assertEmpty(
    modulePaths.filter(path => DEVELOPMENT_MODULE_PATTERNS.some(pattern => pattern.test(path))),
    `Development modules in the ${platform} bundle`,
  );
  const megabyteCount = compileBytecode(bundlePath) / 1e6;
  console.log(
    `${platform}: ${modulePaths.length} modules, ${megabyteCount.toFixed(2)} MB of Hermes bytecode`,
  );
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
PLATFORMS.forEach(checkBundle);
