import { hasErrorCode } from './apiError';

/** The user has already waited for one request timeout when the verification starts. */
const VERIFICATION_TIMEOUT_MS = 3_000;

interface VerifiedWrite<Resource> {
  sendWrite: () => Promise<Resource>;
  fetchCurrent: (timeoutMs: number) => Promise<Resource>;
  isApplied: (resource: Resource) => boolean;
  /** Receives the current resource after a write that failed and was not applied. */
  onOutdated?: (resource: Resource) => void;
}

/**
 * Sends a write, and refetches its resource when it fails: a refusal means that the cached copy is
 * outdated, and a lost response may follow a commit.
 */
export async function sendVerifiedWrite<Resource>({
  sendWrite,
  fetchCurrent,
  isApplied,
  onOutdated,
}: VerifiedWrite<Resource>): Promise<Resource> {
  try {
    return await sendWrite();
  } catch (error) {
    // When the refetch fails too, the error of the write is the one to report.
    const current = await fetchCurrent(VERIFICATION_TIMEOUT_MS).catch(() => undefined);
    if (current === undefined) throw error;
    const isResponseLost = hasErrorCode(error, 'timeout', 'offline', 'service_unavailable');
    if (isResponseLost && isApplied(current)) return current;
    onOutdated?.(current);
    throw error;
  }
}
