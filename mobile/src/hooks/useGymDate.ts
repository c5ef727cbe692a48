import { useGymMembership } from '../api/memberships';
import { getDateAtOffset, type LocalDate, toLocalDate } from '../utils/dates';
import { useCurrentTime } from './useCurrentTime';

/** Returns today's date at gymId, or the device's date when the user is not a member there. */
export function useGymDate(gymId: string): LocalDate {
  const gym = useGymMembership(gymId)?.gym;
  const currentTime = useCurrentTime();
  return gym ? getDateAtOffset(currentTime, gym.utc_offset_min) : toLocalDate(currentTime);
}
