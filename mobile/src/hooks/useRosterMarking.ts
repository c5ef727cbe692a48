import { randomUUID } from 'expo-crypto';
import { useCallback, useMemo, useState } from 'react';

import type { CachedRoster } from '../api/attendance';
import type { AttendanceStatus } from '../api/generated';
import { playSelectionHaptic } from '../services/feedback';
import { useCurrentUser } from '../store/accountStore';
import { updateAttendanceQueue } from '../store/attendanceQueueStore';
import { getCurrentTime } from '../store/clockStore';
import {
  addPendingMark,
  advanceMarkedAt,
  type MemberName,
  type QueuedMark,
} from '../utils/attendanceQueue';
import { applyMarks, updateDisplayedMembers, type RosterMember } from '../utils/roster';

/** A member to mark. marked_at is that of the mark being replaced, which may be another device's. */
type MarkTarget = MemberName & Pick<RosterMember, 'marked_at'>;
export type MarkHandler = (targets: MarkTarget[], status: AttendanceStatus) => void;

interface RosterMarking {
  /** The roster with pending marks applied, in an order that is stable while mounted. */
  members: RosterMember[];
  pendingMarkCount: number;
  /** The members whose last mark could not be written to the device's storage. */
  unstoredMembers: MemberName[];
  markMembers: MarkHandler;
}

function useDisplayedMembers(members: RosterMember[]): RosterMember[] {
  const [state, setState] = useState(() => ({
    members,
    displayedMembers: updateDisplayedMembers([], members),
  }));
  if (state.members !== members) {
    setState({
      members,
      displayedMembers: updateDisplayedMembers(state.displayedMembers, members),
    });
  }
  return state.displayedMembers;
}

export function useRosterMarking(
  { session, items }: CachedRoster,
  pendingMarks: QueuedMark[],
): RosterMarking {
  const { id: userId } = useCurrentUser();
  const { id, discipline, starts_at } = session;
  const [unstoredMembers, setUnstoredMembers] = useState<MemberName[]>([]);
  const sessionMarks = useMemo(
    () => pendingMarks.filter((mark) => mark.session.id === id),
    [id, pendingMarks],
  );
  const members = useDisplayedMembers(
    useMemo(() => applyMarks(items, sessionMarks), [items, sessionMarks]),
  );

  const markMembers = useCallback<MarkHandler>(
    (targets, status) => {
      const marks = targets.map(({ user_id, display_name, photo_url, marked_at }): QueuedMark => ({
        client_op_id: randomUUID(),
        session: { id, discipline, starts_at },
        user_id,
        display_name,
        photo_url,
        status,
        marked_at: advanceMarkedAt(getCurrentTime().toISOString(), marked_at),
      }));
      const isUnaffected = (member: MemberName) =>
        targets.every(({ user_id }) => user_id !== member.user_id);
      setUnstoredMembers((previousMembers) => previousMembers.filter(isUnaffected));
      updateAttendanceQueue(userId, (queue) => marks.reduce(addPendingMark, queue)).then(
        playSelectionHaptic,
        () => setUnstoredMembers((previousMembers) => [...previousMembers, ...targets]),
      );
    },
    [discipline, id, starts_at, userId],
  );

  return { members, pendingMarkCount: sessionMarks.length, unstoredMembers, markMembers };
}
