import type { NotificationType } from '../../api/generated';
import type { BannerTone, IconName } from '../ui';

interface NotificationAppearance {
  icon: IconName;
  tone: BannerTone;
}

const DEFAULT_APPEARANCE: NotificationAppearance = { icon: 'notifications', tone: 'primary' };

const APPEARANCES: Partial<Record<NotificationType, NotificationAppearance>> = {
  waitlist_promotion: { icon: 'checkmark-circle', tone: 'success' },
  booking_created_by_admin: { icon: 'checkmark-circle', tone: 'success' },
  booking_cancelled_by_admin: { icon: 'close-circle', tone: 'danger' },
  session_cancelled: { icon: 'close-circle', tone: 'danger' },
  session_changed: { icon: 'swap-horizontal', tone: 'warning' },
  session_restored: { icon: 'calendar', tone: 'success' },
  recurring_booking_ended: { icon: 'repeat', tone: 'warning' },
  instructor_assigned: { icon: 'clipboard', tone: 'primary' },
  event_cancelled: { icon: 'close-circle', tone: 'danger' },
  event_changed: { icon: 'trophy', tone: 'warning' },
  join_request_received: { icon: 'person-add', tone: 'warning' },
  join_request_approved: { icon: 'people', tone: 'success' },
  join_request_rejected: { icon: 'people', tone: 'neutral' },
  session_reminder: { icon: 'alarm', tone: 'primary' },
  event_reminder: { icon: 'alarm', tone: 'primary' },
  attendance_reminder: { icon: 'clipboard', tone: 'warning' },
  announcement: { icon: 'megaphone', tone: 'primary' },
  rank_awarded: { icon: 'ribbon', tone: 'success' },
  gym_closed: { icon: 'lock-closed', tone: 'danger' },
};

/** Returns a default for a type that a newer server has added. */
export function getNotificationAppearance(type: NotificationType): NotificationAppearance {
  return APPEARANCES[type] ?? DEFAULT_APPEARANCE;
}
