import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../api/generated';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useSessionFormatters } from '../../hooks/useSessionFormatters';
import { getDisciplineTone } from '../../theme';
import { Avatar, IconTile, ListRow, RowGroup } from '../ui';

interface SessionFactsProps {
  session: Session;
}

/** When, with whom and where. */
export function SessionFacts({ session }: SessionFactsProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatDate, formatRelativeDay } = useFormatters();
  const { formatInstructor, formatSessionTimeRange } = useSessionFormatters();
  const tone = getDisciplineTone(session.discipline);
  const date = formatDate(session.starts_at, 'long');
  const relativeDay = formatRelativeDay(session.starts_at, useCurrentTime(), 'long');

  return (
    <RowGroup>
      <ListRow
        title={formatSessionTimeRange(session)}
        subtitle={relativeDay === date ? date : `${relativeDay}, ${date}`}
        leading={<IconTile icon="time" tone={tone} />}
      />
      <ListRow
        title={formatInstructor(session)}
        subtitle={session.instructor_name && t('session.instructor')}
        leading={
          session.instructor_name ? (
            <Avatar
              name={session.instructor_name}
              photoUrl={session.instructor_photo_url}
              tone={tone}
            />
          ) : (
            <IconTile icon="person" tone={tone} />
          )
        }
      />
      <ListRow
        title={session.room === '' ? session.gym_name : session.room}
        subtitle={`${session.gym_address}, ${session.gym_city}`}
        leading={<IconTile icon="location" tone={tone} />}
      />
    </RowGroup>
  );
}
