import type { Notification, NotificationType } from '../api/generated';

/** Types that state whether the user has a spot. Each makes earlier ones about its subject obsolete. */
const STATUS_TYPES: NotificationType[] = [
  'waitlist_promotion',
  'booking_created_by_admin',
  'booking_cancelled_by_admin',
  'session_cancelled',
  'session_restored',
];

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
 * Returns the newest unread notification of a status type and the newest of any other type, so that
 * an announcement does not hide a promotion. notifications must be ordered newest first.
 */
export function listHomeNotifications(notifications: Notification[]): Notification[] {
  const candidates = notifications.filter(
    (notification, index) =>
      !notification.is_read &&
      !REMINDER_TYPES.includes(notification.type) &&
      !isSuperseded(notification, notifications.slice(0, index)),
  );
  return [
    candidates.find(({ type }) => STATUS_TYPES.includes(type)),
    candidates.find(({ type }) => !STATUS_TYPES.includes(type)),
  ].filter((notification) => notification !== undefined);
}
