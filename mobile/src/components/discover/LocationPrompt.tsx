import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { selectOriginCity, selectOriginMode } from '../../store/discoveryStore';
import { CityPickerSheet } from '../city/CityPickerSheet';
import { Button, Column, GradientCard, IconTile, Row, Text } from '../ui';

/**
 * Explains the location permission before it is requested, and offers the alternatives when the
 * location is not available. It renders nothing otherwise.
 */
export function LocationPrompt(): ReactNode {
  const { t } = useTranslation(['discover', 'common']);
  const { mode, locationFailure, selectDeviceLocation } = useSearchOrigin();
  const [isCityPickerOpen, setIsCityPickerOpen] = useState(false);

  const reason = mode === 'undecided' ? mode : locationFailure;
  if (!reason) return null;

  const locateAction = {
    label: t(locationFailure ? 'common:actions.tryAgain' : 'origin.useLocation'),
    onPress: () => void selectDeviceLocation(),
  };
  const cityAction = { label: t('origin.typeCity'), onPress: () => setIsCityPickerOpen(true) };
  const tone = locationFailure ? 'warning' : 'primary';

  return (
    <GradientCard tone={tone} gap="md">
      <Row gap="md" align="flex-start">
        <IconTile icon="navigate" tone={tone} />
        <Column flex gap="xs">
          <Text role="heading" variant="row">
            {t(`locationPrompt.${reason}.title`)}
          </Text>
          <Text variant="caption">{t(`locationPrompt.${reason}.message`)}</Text>
        </Column>
      </Row>
      <Button compact {...(locationFailure ? cityAction : locateAction)} />
      <Row wrap>
        <Button
          compact
          variant="outline"
          style={styles.alternative}
          {...(locationFailure ? locateAction : cityAction)}
        />
        <Button
          compact
          variant="outline"
          style={styles.alternative}
          label={t('origin.browseByName')}
          onPress={() => selectOriginMode('none')}
        />
      </Row>
      <CityPickerSheet
        visible={isCityPickerOpen}
        onSelect={selectOriginCity}
        onClose={() => setIsCityPickerOpen(false)}
      />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  alternative: { flexGrow: 1 },
});
