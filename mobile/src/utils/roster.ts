import type { RosterEntry } from '../api/generated';
import type { QueuedMark } from './attendanceQueue';

/** A roster entry. The count is unknown for a walk-in that the server has not listed yet. */
export interface RosterMember extends Omit<RosterEntry, 'previous_attendance_count'> {
  previous_attendance_count?: number;
}

/** Applies the server's order of marks, which is (marked_at, client_op_id). */
function isLaterMark(mark: QueuedMark, member: RosterMember): boolean {
  if (member.marked_at === undefined || member.client_op_id === undefined) return true;
  const differenceMs = Date.parse(mark.marked_at) - Date.parse(member.marked_at);
  return differenceMs === 0 ? mark.client_op_id > member.client_op_id : differenceMs > 0;
}

/** Returns members with marks applied. A mark for a user who is not listed appends a walk-in. */
export function applyMarks(members: RosterMember[], marks: QueuedMark[]): RosterMember[] {
  const membersByUserId = new Map(members.map((member) => [member.user_id, member]));
  for (const mark of marks) {
    const { user_id, display_name, photo_url, status, marked_at, client_op_id } = mark;
    const walkIn = { user_id, display_name, photo_url, is_walk_in: true };
    const member = membersByUserId.get(user_id) ?? walkIn;
    if (isLaterMark(mark, member)) {
      membersByUserId.set(user_id, { ...member, status, marked_at, client_op_id });
    }
  }
  return [...membersByUserId.values()];
}

/**
 * Updates displayedMembers from members without moving or removing a row. The server stops listing
 * an absent walk-in and a member who cancelled; each keeps a row that is already displayed.
 */
export function updateDisplayedMembers(
  displayedMembers: RosterMember[],
  members: RosterMember[],
): RosterMember[] {
  const membersByUserId = new Map<string, RosterMember>();
  for (const member of displayedMembers) {
    const status = member.status === 'absent' ? 'absent' : undefined;
    membersByUserId.set(member.user_id, { ...member, is_walk_in: true, status });
  }
  for (const member of members) {
    const isAbsentWalkIn = member.is_walk_in && member.status === 'absent';
    if (!isAbsentWalkIn || membersByUserId.has(member.user_id)) {
      membersByUserId.set(member.user_id, member);
    }
  }
  return [...membersByUserId.values()];
}

/** Returns the booked members without a mark. */
export function listUnmarkedMembers(members: RosterMember[]): RosterMember[] {
  return members.filter((member) => member.status === undefined && !member.is_walk_in);
}
