import type { Notification, NotificationType } from '../api/generated';

/** Types that state whether the user has a spot. Each makes earlier ones about its subject obsolete. */
const STATUS_TYPES: NotificationType[] = [
  'waitlist_promotion',
  'booking_created_by_admin',
  'booking_cancelled_by_admin',
  'session_cancelled',
  'session_restored',
];

/** Promotions and cancellations, which a newer notification of another type must not hide. */
const PRIORITY_TYPES: NotificationType[] = [...STATUS_TYPES, 'event_cancelled', 'gym_closed'];

/** Home's own sections already show what a reminder says. */
const REMINDER_TYPES: NotificationType[] = [
  'session_reminder',
  'event_reminder',
  'attendance_reminder',
];

function isSuperseded(notification: Notification, newerNotifications: Notification[]): boolean {
  return (
    STATUS_TYPES.includes(notification.type) &&
    newerNotifications.some(
      ({ type, link }) => STATUS_TYPES.includes(type) && link === notification.link,
    )
  );
}

/**
 * Returns the newest unread notification of a priority type or, without one, of any other type.
 * notifications must be ordered newest first.
 */
export function findHomeNotification(notifications: Notification[]): Notification | undefined {
  const candidates = notifications.filter(
    (notification, index) =>
      !notification.is_read &&
      !REMINDER_TYPES.includes(notification.type) &&
      !isSuperseded(notification, notifications.slice(0, index)),
  );
  return candidates.find(({ type }) => PRIORITY_TYPES.includes(type)) ?? candidates[0];
}
