import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { searchCities } from '../../data/cities';
import { getCountryName } from '../../data/countries';
import { useLanguage } from '../../hooks/useLanguage';
import { MIN_CITY_QUERY_LENGTH, type City } from '../../utils/citySearch';
import { IconTile, List, ListRow, SearchField, Sheet, Text } from '../ui';

interface CityPickerSheetProps {
  visible: boolean;
  onSelect: (city: City) => void;
  /** Also called after onSelect. */
  onClose: () => void;
}

export function CityPickerSheet({ visible, onSelect, onClose }: CityPickerSheetProps): ReactNode {
  const { t } = useTranslation('discover');

  function selectCity(city: City): void {
    onSelect(city);
    onClose();
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={t('cityPicker.title')} layout="list">
      <CitySearch onSelect={selectCity} />
    </Sheet>
  );
}

function CitySearch({ onSelect }: Pick<CityPickerSheetProps, 'onSelect'>): ReactNode {
  const { t } = useTranslation('discover');
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const hasQuery = deferredQuery.length >= MIN_CITY_QUERY_LENGTH;
  const cities = useMemo(
    () => (hasQuery ? searchCities(deferredQuery) : []),
    [hasQuery, deferredQuery],
  );

  return (
    <>
      <SearchField
        autoFocus
        placeholder={t('cityPicker.search')}
        value={query}
        onChangeText={setQuery}
      />
      <List
        data={cities}
        keyExtractor={({ name, lat, lng }) => `${name},${lat},${lng}`}
        renderItem={({ item: city }) => (
          <ListRow
            leading={<IconTile icon="location" />}
            title={city.name}
            subtitle={[city.regionCode, getCountryName(city.countryCode, language)]
              .filter(Boolean)
              .join(', ')}
            onPress={() => onSelect(city)}
          />
        )}
        empty={
          <Text color="textSecondary">
            {t(hasQuery ? 'cityPicker.noMatch' : 'cityPicker.hint')}
          </Text>
        }
      />
    </>
  );
}
