import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnnouncementAudience } from '../../api/announcements';
import { IconTile, ListRow } from '../ui';

export function SendAnnouncementRow({ audience }: { audience: AnnouncementAudience }): ReactNode {
  const { t } = useTranslation('announcements');
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('sendAnnouncement')}
      leading={<IconTile icon="megaphone" tone="pink" />}
      onPress={() => navigation.navigate('SendAnnouncement', { audience })}
    />
  );
}
