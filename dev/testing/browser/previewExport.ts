import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CACHE_DIRECTORY, MOBILE_DIRECTORY, PREVIEW_DIRECTORY, ROOT_DIRECTORY } from '../../paths';

export const PREVIEW_EXPORT_DIRECTORY = path.join(CACHE_DIRECTORY, 'preview');

const SOURCE_HASH_FILE = path.join(PREVIEW_EXPORT_DIRECTORY, 'source.sha256');
const TOOL_DIRECTORY = /^(\.expo|node_modules)/;

function listSourceFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((entry) => !TOOL_DIRECTORY.test(entry))
    .map((entry) => path.join(directory, entry))
    .filter((entry) => statSync(entry).isFile())
    .sort();
}

function hashSources(): string {
  const hash = createHash('sha256');
  const files = [
    path.join(ROOT_DIRECTORY, 'package-lock.json'),
    ...listSourceFiles(path.join(MOBILE_DIRECTORY, 'src')),
    ...listSourceFiles(path.join(MOBILE_DIRECTORY, 'assets')),
    ...listSourceFiles(PREVIEW_DIRECTORY),
  ];
  for (const file of files) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Exports dev/preview to PREVIEW_EXPORT_DIRECTORY, unless its sources are unchanged. */
export function exportPreview(): void {
  const sourceHash = hashSources();
  if (existsSync(SOURCE_HASH_FILE) && readFileSync(SOURCE_HASH_FILE, 'utf8') === sourceHash) return;

  execSync(`npx expo export --output-dir "${PREVIEW_EXPORT_DIRECTORY}"`, {
    cwd: PREVIEW_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  writeFileSync(SOURCE_HASH_FILE, sourceHash);
}
