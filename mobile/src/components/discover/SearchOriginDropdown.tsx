import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import {
  selectOriginCity,
  selectOriginMode,
  useDiscoveryStore,
  type OriginMode,
} from '../../store/discoveryStore';
import { CityPickerSheet } from '../city/CityPickerSheet';
import { PillDropdown, type DropdownOption } from '../ui';

/** Chooses between the device's location, a typed city and no origin. */
export function SearchOriginDropdown(): ReactNode {
  const { t } = useTranslation('discover');
  const { mode, coordinates, selectDeviceLocation } = useSearchOrigin();
  const city = useDiscoveryStore((state) => state.city);
  const [isCityPickerOpen, setIsCityPickerOpen] = useState(false);

  const options: DropdownOption<OriginMode>[] = [
    { value: 'device', label: t('origin.device'), icon: 'navigate-outline' },
    ...(city ? [{ value: 'city', label: city.name, icon: 'location-outline' } as const] : []),
    { value: 'none', label: t('origin.none'), icon: 'earth-outline' },
  ];

  return (
    <>
      <PillDropdown<OriginMode>
        label={t('origin.label')}
        icon={mode === 'device' ? 'navigate' : 'location'}
        align="left"
        active={coordinates !== undefined}
        options={options}
        value={mode === 'undecided' ? 'none' : mode}
        onChange={(newMode) =>
          newMode === 'device' ? void selectDeviceLocation() : selectOriginMode(newMode)
        }
        actions={[
          { label: t('origin.typeCity'), icon: 'search', onPress: () => setIsCityPickerOpen(true) },
        ]}
      />
      <CityPickerSheet
        visible={isCityPickerOpen}
        onSelect={selectOriginCity}
        onClose={() => setIsCityPickerOpen(false)}
      />
    </>
  );
}
