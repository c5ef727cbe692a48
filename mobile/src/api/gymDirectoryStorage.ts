import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DirectoryGym } from './generated';

const KEY_PREFIX = 'matspot.gymDirectory.v1.';
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
/** Android reads at most 2 MB per AsyncStorage entry. */
const GYMS_PER_CHUNK = 500;
/** Android stores 6 MB in total, which the query cache and the attendance queue share. */
const MAX_STORED_LENGTH = 2_000_000;

export interface GymDirectorySnapshot {
  etag: string;
  gyms: DirectoryGym[];
}

interface Manifest {
  countryCode: string | null;
  etag: string;
  updatedAt: number;
  chunkKeys: string[];
}

/** A DirectoryGym without its property names, which are a third of its JSON. */
type GymTuple = [
  id: string,
  name: string,
  city: string,
  countryCode: string,
  lat: number,
  lng: number,
  disciplines: string[],
];

function encodeGym({
  id,
  name,
  city,
  country_code,
  lat,
  lng,
  disciplines,
}: DirectoryGym): GymTuple {
  return [id, name, city, country_code, lat, lng, disciplines];
}

function decodeGym([id, name, city, country_code, lat, lng, disciplines]: GymTuple): DirectoryGym {
  return { id, name, city, country_code, lat, lng, disciplines };
}

function serializeChunks(gyms: DirectoryGym[]): [key: string, json: string][] {
  return Array.from({ length: Math.ceil(gyms.length / GYMS_PER_CHUNK) }, (_, chunkIndex) => {
    const chunk = gyms.slice(chunkIndex * GYMS_PER_CHUNK, (chunkIndex + 1) * GYMS_PER_CHUNK);
    return [`${KEY_PREFIX}${chunkIndex}`, JSON.stringify(chunk.map(encodeGym))];
  });
}

async function readManifest(): Promise<Manifest | undefined> {
  const json = await AsyncStorage.getItem(MANIFEST_KEY);
  return json === null ? undefined : (JSON.parse(json) as Manifest);
}

/** Returns the stored directory and its update time, if it is the one for countryCode. */
export async function readStoredDirectory(
  countryCode: string | null,
): Promise<{ snapshot: GymDirectorySnapshot; updatedAt: number } | undefined> {
  const manifest = await readManifest();
  if (manifest?.countryCode !== countryCode) return undefined;

  const chunks = await AsyncStorage.multiGet(manifest.chunkKeys);
  const gyms = chunks.flatMap(([key, json]) => {
    if (json === null) throw new Error(`gym directory chunk ${key} is missing`);
    return (JSON.parse(json) as GymTuple[]).map(decodeGym);
  });
  return { snapshot: { etag: manifest.etag, gyms }, updatedAt: manifest.updatedAt };
}

/** Replaces the stored directory. One that exceeds MAX_STORED_LENGTH is not stored. */
export async function writeStoredDirectory(
  countryCode: string | null,
  { etag, gyms }: GymDirectorySnapshot,
): Promise<void> {
  const updatedAt = Date.now();
  const oldManifest = await readManifest();
  if (oldManifest?.countryCode === countryCode && oldManifest.etag === etag) {
    await AsyncStorage.setItem(MANIFEST_KEY, JSON.stringify({ ...oldManifest, updatedAt }));
    return;
  }

  const chunks = serializeChunks(gyms);
  if (chunks.reduce((length, [, json]) => length + json.length, 0) > MAX_STORED_LENGTH) return;

  const manifest: Manifest = {
    countryCode,
    etag,
    updatedAt,
    chunkKeys: chunks.map(([key]) => key),
  };
  // The manifest is removed first and written last, so an interrupted write leaves no mixed directory.
  await AsyncStorage.multiRemove([MANIFEST_KEY, ...(oldManifest?.chunkKeys ?? [])]);
  await AsyncStorage.multiSet([...chunks, [MANIFEST_KEY, JSON.stringify(manifest)]]);
}
