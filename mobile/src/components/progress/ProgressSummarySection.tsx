import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectedGym } from '../../api/memberships';
import { useAttendedSessions, useProgress } from '../../api/progress';
import { useMyRanks } from '../../api/ranks';
import { SectionHeader } from '../ui';
import { ProgressSummaryCard } from './ProgressSummaryCard';

/** Home's section with the acting profile's main figures. */
export function ProgressSummarySection(): ReactNode {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const { data: progress } = useProgress();
  // Caches the rest of the Progress tab, so that it works offline before its first visit.
  useAttendedSessions();
  useMyRanks();
  const { gym } = useSelectedGym();
  if (!progress || (!gym && progress.total_attendance_count === 0)) return null;

  const openProgress = () => navigation.navigate('Tabs', { screen: 'Progress' });
  return (
    <>
      <SectionHeader
        title={t('summary.title')}
        action={{ label: t('title'), onPress: openProgress }}
      />
      <ProgressSummaryCard progress={progress} />
    </>
  );
}
