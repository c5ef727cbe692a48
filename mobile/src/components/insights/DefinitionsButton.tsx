import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, IconButton, Sheet, Text } from '../ui';

const METRICS = ['visits', 'fillRate', 'noShowRate', 'oversubscribed', 'inactive'] as const;

export function DefinitionsButton(): ReactNode {
  const { t } = useTranslation(['insights', 'ui']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <IconButton
        icon="information-circle-outline"
        label={t('definitions.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        visible={isSheetOpen}
        title={t('definitions.title')}
        message={t('definitions.period')}
        footer={<Button variant="outline" label={t('ui:done')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        {METRICS.map((metric) => (
          <Column key={metric}>
            <Text role="heading" variant="row">
              {t(`${metric}.title`)}
            </Text>
            <Text color="textSecondary">{t(`${metric}.definition`)}</Text>
          </Column>
        ))}
      </Sheet>
    </>
  );
}
