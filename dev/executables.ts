import { existsSync } from 'node:fs';
import path from 'node:path';

export const EXECUTABLE_SUFFIX = process.platform === 'win32' ? '.exe' : '';

/** Returns the path of the first of `names` that is on PATH. */
export function findExecutable(...names: string[]): string | undefined {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  return names
    .flatMap((name) =>
      directories.map((directory) => path.join(directory, name + EXECUTABLE_SUFFIX)),
    )
    .find((candidate) => existsSync(candidate));
}
