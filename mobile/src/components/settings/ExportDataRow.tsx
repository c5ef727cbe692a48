import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { exportAccountData } from '../../api/generated';
import { useDeviceServices } from '../../services/deviceServices';
import { showErrorToast } from '../../services/feedback';
import { IconTile, ListRow } from '../ui';

export function ExportDataRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { sharing } = useDeviceServices();
  const { mutate: shareExport, isPending } = useMutation({
    mutationFn: async () => {
      const { data } = await exportAccountData();
      await sharing.shareFile({
        fileName: 'matspot-data.json',
        mimeType: 'application/json',
        content: JSON.stringify(data, null, 2),
      });
    },
    onError: showErrorToast,
  });

  return (
    <ListRow
      title={t('export.title')}
      subtitle={t('export.subtitle')}
      leading={<IconTile icon="download" tone="success" />}
      trailing={isPending && <ActivityIndicator aria-hidden size={18} />}
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => shareExport()}
    />
  );
}
