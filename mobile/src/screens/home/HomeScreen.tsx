import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMyBookings } from '../../api/bookings';
import { useMyMemberships, useSelectedGym } from '../../api/memberships';
import { TeachingSection } from '../../components/attendance/TeachingSection';
import { MyEventsSection } from '../../components/events/MyEventsSection';
import { ProfileSwitcher } from '../../components/family/ProfileSwitcher';
import { NoGymState } from '../../components/gyms/NoGymState';
import { PendingRequests } from '../../components/gyms/PendingRequests';
import { BookableSessions } from '../../components/home/BookableSessions';
import { GymSwitcher } from '../../components/home/GymSwitcher';
import { SettingsButton } from '../../components/home/SettingsButton';
import { UpcomingBookings } from '../../components/home/UpcomingBookings';
import { InboxButton } from '../../components/notifications/InboxButton';
import { NotificationBanner } from '../../components/notifications/NotificationBanner';
import { ProgressSummarySection } from '../../components/progress/ProgressSummarySection';
import { QueryState } from '../../components/query/QueryState';
import { StaleDataBanner } from '../../components/query/StaleDataBanner';
import { ConfirmEmailBanner } from '../../components/settings/ConfirmEmailBanner';
import { Screen, Skeleton, SkeletonBlock, SkeletonRows } from '../../components/ui';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useCurrentUser } from '../../store/accountStore';
import { radius } from '../../theme';
import { toLocalDate } from '../../utils/dates';
import { getFirstName } from '../../utils/familyNames';

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={156} borderRadius={radius.card} />
    <SkeletonBlock width={120} height={20} />
    <SkeletonRows count={3} />
  </Skeleton>
);

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const queryClient = useQueryClient();
  const { formatDate } = useFormatters();
  const today = toLocalDate(useCurrentTime());
  const firstName = getFirstName(useCurrentUser().display_name);
  const membershipsQuery = useMyMemberships();
  const bookingsQuery = useMyBookings('upcoming');
  const { gym, membership } = useSelectedGym();

  return (
    <Screen
      title={t('greeting', { name: firstName })}
      titleContent={gym && <GymSwitcher gym={gym} caption={formatDate(today, 'long')} />}
      actions={
        <>
          <InboxButton />
          <SettingsButton />
        </>
      }
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <ProfileSwitcher />
      <StaleDataBanner query={bookingsQuery} />
      <NotificationBanner fallback={<ConfirmEmailBanner />} />
      <TeachingSection />
      <QueryState hideStaleBanner query={membershipsQuery} skeleton={skeleton}>
        {() =>
          gym ? (
            <>
              <QueryState hideStaleBanner query={bookingsQuery} skeleton={skeleton}>
                {(sessions) => <UpcomingBookings sessions={sessions} />}
              </QueryState>
              <BookableSessions key={membership?.id} gym={gym} />
              <PendingRequests hasHeading />
            </>
          ) : (
            <NoGymState />
          )
        }
      </QueryState>
      <MyEventsSection />
      <ProgressSummarySection />
    </Screen>
  );
}
