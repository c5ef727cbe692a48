import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { downloadCsvExport, type CsvExport } from '../../api/insights';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useDeviceServices } from '../../services/deviceServices';
import { getCurrentTime } from '../../store/clockStore';
import { toLocalDate } from '../../utils/dates';
import { Banner, Button, IconButton, Sheet, type IconName } from '../ui';

interface ExportProps {
  gymId: string;
  weekCount: number;
}

interface ExportOption extends CsvExport {
  label: string;
  icon: IconName;
}

export function ExportButton(props: ExportProps): ReactNode {
  const { t } = useTranslation('insights');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('export.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        visible={isSheetOpen}
        title={t('export.title')}
        message={t('export.message')}
        onClose={() => setIsSheetOpen(false)}
      >
        <ExportOptions {...props} />
      </Sheet>
    </>
  );
}

function ExportOptions({ gymId, weekCount }: ExportProps): ReactNode {
  const { t } = useTranslation('insights');
  const { sharing } = useDeviceServices();
  const {
    mutate: shareExport,
    isPending,
    variables: pendingOption,
    error,
  } = useMutation({
    mutationFn: async (option: ExportOption) =>
      sharing.shareFile({
        fileName: `${t(`export.fileNames.${option.table}`)}-${toLocalDate(getCurrentTime())}.csv`,
        mimeType: 'text/csv',
        content: await downloadCsvExport(gymId, option),
      }),
  });
  const options: ExportOption[] = [
    { table: 'members', icon: 'people-outline', label: t('export.members') },
    {
      table: 'attendance',
      weekCount,
      icon: 'calendar-outline',
      label: t('export.recentAttendance', { weekCount }),
    },
    { table: 'attendance', icon: 'albums-outline', label: t('export.allAttendance') },
  ];

  return (
    <>
      {options.map((option) => (
        <Button
          key={option.label}
          variant="tonal"
          icon={option.icon}
          label={option.label}
          pending={isPending && pendingOption.label === option.label}
          disabled={isPending && pendingOption.label !== option.label}
          onPress={() => shareExport(option)}
        />
      ))}
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
    </>
  );
}
