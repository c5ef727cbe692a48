import { useAccountSync } from '../../hooks/useAccountSync';
import { useRealtimeUpdates } from '../../hooks/useRealtimeUpdates';

/** Runs the background work of a signed-in user, whichever screen is open. */
export function SignedInEffects(): null {
  useAccountSync();
  useRealtimeUpdates();
  return null;
}
