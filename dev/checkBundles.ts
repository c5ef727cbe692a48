import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { CACHE_DIRECTORY, MOBILE_DIRECTORY } from './paths';

const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'bundles');
const MAX_BUNDLE_BYTES = 8_000_000;

/** The test logins and the routes of the dev entry point. */
const DEVELOPMENT_STRINGS = [
  '@matspot.test',
  'matspot-demo',
  '/dev/clock',
  '/dev/emails',
  '/dev/pushes',
];
const DEVELOPMENT_MODULE =
  /^\/(dev|e2e|mobile\/__tests__)\/|\/node_modules\/(react-native-web|react-dom)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson<T>(fileName: string): T {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function exportBundles(): void {
  // React Native ships no Hermes compiler for Linux on Arm.
  const bytecodeFlag =
    process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
  execSync(`npx expo export --source-maps ${bytecodeFlag} --output-dir "${OUTPUT_DIRECTORY}"`, {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, API_BASE_URL: 'https://api.example.com' },
    stdio: 'inherit',
  });
}

function findProblems(bundle: Buffer, modulePaths: string[]): string[] {
  const problems = [
    ...DEVELOPMENT_STRINGS.filter((text) => bundle.includes(text)),
    ...modulePaths.filter((modulePath) => DEVELOPMENT_MODULE.test(modulePath)),
  ].map((item) => `contains ${item}`);
  if (bundle.length > MAX_BUNDLE_BYTES) problems.push(`exceeds ${MAX_BUNDLE_BYTES} bytes`);
  return problems;
}

function checkBundle(platform: string, fileName: string): void {
  const bundle = readFileSync(path.join(OUTPUT_DIRECTORY, fileName));
  const { sources } = readJson<{ sources: string[] }>(`${fileName}.map`);
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  for (const problem of findProblems(bundle, sources)) {
    console.error(`The ${platform} bundle ${problem}`);
    process.exitCode = 1;
  }
}

exportBundles();
const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
for (const [platform, { bundle }] of Object.entries(fileMetadata)) checkBundle(platform, bundle);
