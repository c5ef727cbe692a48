import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, IconButton, Sheet, Text } from '../ui';

const FIGURES = ['visits', 'fillRate', 'noShowRate', 'oversubscribed', 'inactive'] as const;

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
        {FIGURES.map((figure) => (
          <Column key={figure}>
            <Text role="heading" variant="row">
              {t(`${figure}.title`)}
            </Text>
            <Text color="textSecondary">{t(`${figure}.definition`)}</Text>
          </Column>
        ))}
      </Sheet>
    </>
  );
}
