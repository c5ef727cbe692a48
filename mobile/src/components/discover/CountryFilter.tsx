import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCountryName, listCountries } from '../../data/countries';
import { useLanguage } from '../../hooks/useLanguage';
import { selectDirectoryCountry, useDiscoveryStore } from '../../store/discoveryStore';
import { matchesSearchQuery } from '../../utils/searchText';
import { Chip, Icon, List, ListRow, SearchField, Sheet, Text } from '../ui';

/** Limits the downloaded directory to one country. Only the user picks it, never the location. */
export function CountryFilter(): ReactNode {
  const { t } = useTranslation('discover');
  const language = useLanguage();
  const countryCode = useDiscoveryStore((state) => state.countryCode);
  const [isOpen, setIsOpen] = useState(false);
  const label = countryCode ? getCountryName(countryCode, language) : t('country.all');

  function selectCountry(newCountryCode: string | null): void {
    selectDirectoryCountry(newCountryCode);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        role="button"
        label={label}
        aria-label={`${t('country.label')}: ${label}`}
        trailingIcon="chevron-down"
        selected={countryCode !== null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('country.label')}
        layout="list"
      >
        <CountryList selectedCode={countryCode} onSelect={selectCountry} />
      </Sheet>
    </>
  );
}

interface CountryListProps {
  selectedCode: string | null;
  onSelect: (countryCode: string | null) => void;
}

function CountryList({ selectedCode, onSelect }: CountryListProps): ReactNode {
  const { t } = useTranslation('discover');
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const countries = useMemo(() => listCountries(language), [language]);
  const options = [{ code: null, name: t('country.all') }, ...countries];

  return (
    <>
      <SearchField placeholder={t('country.search')} value={query} onChangeText={setQuery} />
      <List
        data={options.filter(({ name }) => matchesSearchQuery(name, query))}
        keyExtractor={({ code }) => String(code)}
        renderItem={({ item: { code, name } }) => (
          <ListRow
            role="radio"
            aria-checked={code === selectedCode}
            title={name}
            trailing={code === selectedCode && <Icon name="checkmark" color="primary" />}
            chevron={false}
            onPress={() => onSelect(code)}
          />
        )}
        empty={<Text color="textSecondary">{t('country.noMatch')}</Text>}
      />
    </>
  );
}
