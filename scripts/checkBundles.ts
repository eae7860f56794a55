// Exports the production entry for iOS and Android, prints the sizes, and fails if it holds development code.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { partition, sumBy } from 'es-toolkit';
import { runExpo } from '../dev/server/expoCli';

const OUTPUT_DIRECTORY = 'frontend/dist';
const FORBIDDEN_SOURCE = /^\/?(?:\.\.\/)?(?:dev|test|bench|backend)\/|\.test\.tsx?$|node_modules\/react-native-web\//;

function formatMegabytes(paths: string[]): string {
  return `${(sumBy(paths, (path) => statSync(path).size) / 1e6).toFixed(1)} MB`;
}

function listFiles(directory: string): string[] {
  return readdirSync(join(OUTPUT_DIRECTORY, directory)).map((name) => join(OUTPUT_DIRECTORY, directory, name));
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeOptions = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
await runExpo(
  'frontend',
  ['export', '--platform', 'ios', '--platform', 'android', '--source-maps', ...bytecodeOptions],
  { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
);

for (const platform of ['ios', 'android']) {
  const [mapPaths, bundlePaths] = partition(listFiles(`_expo/static/js/${platform}`), (path) => path.endsWith('.map'));
  const sources = mapPaths.flatMap((path) => (JSON.parse(readFileSync(path, 'utf8')) as { sources: string[] }).sources);
  if (!sources.includes('/frontend/index.ts'))
    throw new Error(`The ${platform} source map does not list /frontend/index.ts`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  console.log(
    `${platform}: ${formatMegabytes(bundlePaths)} from ${sources.length} modules, none of them development code`,
  );
}
console.log(`assets: ${formatMegabytes(listFiles('assets'))}`);
