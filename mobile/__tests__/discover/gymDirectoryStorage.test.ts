import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDirectoryGyms } from '../../../dev/testing/directoryGyms';
import { readStoredDirectory, writeStoredDirectory } from '../../src/api/gymDirectoryStorage';

const MEGABYTE = 1024 * 1024;

async function listEntrySizes() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries
    .filter(([key]) => key.includes('gymDirectory'))
    .map(([, value]) => Buffer.byteLength(value ?? ''));
}

test('restores a directory of several chunks', async () => {
  const snapshot = { etag: '"a"', gyms: createDirectoryGyms(1_200) };

  await writeStoredDirectory(null, snapshot);

  expect((await readStoredDirectory(null))?.snapshot).toEqual(snapshot);
});

test("does not return another country's directory", async () => {
  await writeStoredDirectory('DE', { etag: '"a"', gyms: createDirectoryGyms(1) });

  expect(await readStoredDirectory('BR')).toBeUndefined();
});

test("keeps each entry for 10,000 gyms under Android's 2 MB limit", async () => {
  await writeStoredDirectory(null, { etag: '"a"', gyms: createDirectoryGyms(10_000) });

  expect((await readStoredDirectory(null))?.snapshot.gyms).toHaveLength(10_000);
  expect(Math.max(...(await listEntrySizes()))).toBeLessThan(2 * MEGABYTE);
});

test("stores 10,000 gyms in a third of Android's 6 MB total", async () => {
  await writeStoredDirectory(null, { etag: '"a"', gyms: createDirectoryGyms(10_000) });

  const totalSize = (await listEntrySizes()).reduce((sum, size) => sum + size);

  expect(totalSize).toBeLessThan(2 * MEGABYTE);
});

test('does not store a directory that would fill the storage', async () => {
  await writeStoredDirectory(null, { etag: '"a"', gyms: createDirectoryGyms(20_000) });

  expect(await listEntrySizes()).toEqual([]);
});

test('deletes the unused chunks of a replaced directory', async () => {
  await writeStoredDirectory(null, { etag: '"a"', gyms: createDirectoryGyms(1_200) });

  await writeStoredDirectory('DE', { etag: '"b"', gyms: createDirectoryGyms(1) });

  const manifestAndChunkCount = 2;
  expect(await listEntrySizes()).toHaveLength(manifestAndChunkCount);
});
