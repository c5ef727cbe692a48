import type {
  AttendanceMark,
  AttendanceRejectionReason,
  RosterEntry,
  Session,
} from '../api/generated';

const MAX_MARKS_PER_REQUEST = 500;

export type MemberName = Pick<RosterEntry, 'user_id' | 'display_name' | 'photo_url'>;

/** A mark with the names that are needed to display it without the query cache. */
export interface QueuedMark extends AttendanceMark, MemberName {
  session: Pick<Session, 'id' | 'discipline' | 'starts_at'>;
}

/** The server's reasons, plus `forbidden` for a sender who may no longer mark the session. */
type RejectionReason = AttendanceRejectionReason | 'forbidden';

export interface RejectedMark extends QueuedMark {
  rejection_reason: RejectionReason;
}

export interface MarkResult {
  client_op_id: string;
  rejection_reason?: RejectionReason;
}

export interface AttendanceQueue {
  pendingMarks: QueuedMark[];
  rejectedMarks: RejectedMark[];
}

export interface MarkBatch {
  sessionId: string;
  marks: QueuedMark[];
}

export const EMPTY_QUEUE: AttendanceQueue = { pendingMarks: [], rejectedMarks: [] };

/** Returns markedAt, moved to 1 ms after previousMarkedAt unless it is already later. */
export function advanceMarkedAt(markedAt: string, previousMarkedAt: string | undefined): string {
  if (previousMarkedAt === undefined) return markedAt;
  return new Date(Math.max(Date.parse(markedAt), Date.parse(previousMarkedAt) + 1)).toISOString();
}

/** Adds mark in place of a pending mark for the same session and user, with a later marked_at. */
export function addPendingMark(queue: AttendanceQueue, mark: QueuedMark): AttendanceQueue {
  const previousMark = queue.pendingMarks.find(
    ({ session, user_id }) => session.id === mark.session.id && user_id === mark.user_id,
  );
  return {
    ...queue,
    pendingMarks: [
      ...queue.pendingMarks.filter((pendingMark) => pendingMark !== previousMark),
      { ...mark, marked_at: advanceMarkedAt(mark.marked_at, previousMark?.marked_at) },
    ],
  };
}

/** Removes the pending marks that have one of results, and keeps the rejected ones for display. */
export function applyMarkResults(queue: AttendanceQueue, results: MarkResult[]): AttendanceQueue {
  const reasons = new Map(results.map((result) => [result.client_op_id, result.rejection_reason]));
  const newlyRejectedMarks = queue.pendingMarks.flatMap((mark) => {
    const reason = reasons.get(mark.client_op_id);
    return reason ? { ...mark, rejection_reason: reason } : [];
  });
  return {
    pendingMarks: queue.pendingMarks.filter((mark) => !reasons.has(mark.client_op_id)),
    rejectedMarks: [...queue.rejectedMarks, ...newlyRejectedMarks],
  };
}

/** Splits marks into batches that each fit in one request for one session. */
export function splitIntoBatches(marks: QueuedMark[]): MarkBatch[] {
  const batches: MarkBatch[] = [];
  for (const mark of marks) {
    const openBatch = batches.find(
      (batch) => batch.sessionId === mark.session.id && batch.marks.length < MAX_MARKS_PER_REQUEST,
    );
    if (openBatch) openBatch.marks.push(mark);
    else batches.push({ sessionId: mark.session.id, marks: [mark] });
  }
  return batches;
}
