import type { ReactNode } from 'react';

import type { AnnouncementAudience } from '../../api/announcements';
import type { Tone } from '../../theme';
import { Column, IconTile, Row, Text, type IconName } from '../ui';

const TILES: Record<AnnouncementAudience['type'], { icon: IconName; tone: Tone }> = {
  gym: { icon: 'people', tone: 'blue' },
  event: { icon: 'trophy', tone: 'purple' },
  session: { icon: 'calendar', tone: 'orange' },
};

interface AudienceHeaderProps extends Pick<AnnouncementAudience, 'type' | 'name'> {
  detail: string;
}

export function AudienceHeader({ type, name, detail }: AudienceHeaderProps): ReactNode {
  return (
    <Row gap="md">
      <IconTile {...TILES[type]} />
      <Column flex>
        <Text variant="row">{name}</Text>
        <Text variant="caption">{detail}</Text>
      </Column>
    </Row>
  );
}
