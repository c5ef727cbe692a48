import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationCategory } from '../../api/generated';
import { zNotificationCategory } from '../../api/generated/zod.gen';
import { useNotificationPreferences } from '../../hooks/useNotificationPreferences';
import type { Tone } from '../../theme';
import { IconTile, RowGroup, SwitchRow, type IconName } from '../ui';

const CATEGORY_TILES: Record<NotificationCategory, { icon: IconName; tone: Tone }> = {
  waitlist: { icon: 'hourglass', tone: 'success' },
  sessions: { icon: 'calendar', tone: 'orange' },
  events: { icon: 'trophy', tone: 'purple' },
  announcements: { icon: 'megaphone', tone: 'pink' },
  memberships: { icon: 'people', tone: 'blue' },
};

export function CategorySwitches(): ReactNode {
  const { t } = useTranslation('notifications');
  const { preferences, savePreferences } = useNotificationPreferences();
  const mutedCategories = preferences.muted_notification_categories;

  function setCategoryEnabled(category: NotificationCategory, isEnabled: boolean): void {
    const otherCategories = mutedCategories.filter((muted) => muted !== category);
    savePreferences({
      muted_notification_categories: isEnabled ? otherCategories : [...otherCategories, category],
    });
  }

  return (
    <RowGroup>
      {zNotificationCategory.options.map((category) => (
        <SwitchRow
          key={category}
          leading={<IconTile {...CATEGORY_TILES[category]} />}
          title={t(`categories.${category}.title`)}
          subtitle={t(`categories.${category}.description`)}
          value={!mutedCategories.includes(category)}
          onValueChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
        />
      ))}
    </RowGroup>
  );
}
