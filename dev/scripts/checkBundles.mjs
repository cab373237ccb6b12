// `npm run check:bundles`: exports the Android and iOS bundles, and fails if one holds development code
// or its bytecode is past the size budget.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const DEVELOPMENT_PATTERN = /^\/(dev|test)\//;
const MAX_BYTECODE_MEGABYTES = 5.5;

// The Hermes compiler is published for x86-64 only on Linux.
const bytecodeFlags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const exportFlags = [
  '--platform',
  'android',
  '--platform',
  'ios',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
];
execFileSync('npx', ['expo', 'export', ...exportFlags, ...bytecodeFlags], {
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const platform of ['android', 'ios']) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapPath = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.map')),
  );
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'));
  if (!sources.includes('/src/App.js'))
    throw new Error(`${mapPath} does not list /src/App.js, so its paths cannot be checked`);
  const leaked = sources.filter((source) => DEVELOPMENT_PATTERN.test(source));
  if (leaked.length > 0) throw new Error(`the ${platform} bundle holds ${leaked.join(', ')}`);
  const megabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(2)} MB, none from dev/ or test/`);
  if (mapPath.endsWith('.hbc.map') && megabytes > MAX_BYTECODE_MEGABYTES)
    throw new Error(`the ${platform} bundle is larger than ${MAX_BYTECODE_MEGABYTES} MB`);
}
