import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGymDirectory } from '../../api/gymDirectory';
import { CountryFilter } from '../../components/discover/CountryFilter';
import { DirectoryList } from '../../components/discover/DirectoryList';
import { DirectoryMap } from '../../components/discover/DirectoryMap';
import { DirectorySkeleton } from '../../components/discover/DirectorySkeleton';
import { SearchOriginDropdown } from '../../components/discover/SearchOriginDropdown';
import { QueryState } from '../../components/query/QueryState';
import { DisciplineFilter } from '../../components/schedule/DisciplineFilter';
import { ChipRow, Column, Screen, SearchField, SegmentedControl } from '../../components/ui';
import { useDeviceServices } from '../../services/deviceServices';
import { showInfoToast } from '../../services/feedback';
import { useDiscoveryStore } from '../../store/discoveryStore';
import { indexGyms, listDisciplines } from '../../utils/gymSearch';

const VIEW_MODES = ['list', 'map'] as const;
type ViewMode = (typeof VIEW_MODES)[number];

export function DiscoverScreen(): ReactNode {
  const { t } = useTranslation('discover');
  const { map } = useDeviceServices();
  const directoryQuery = useGymDirectory(useDiscoveryStore((state) => state.countryCode));
  const [viewMode, setViewMode] = useState<ViewMode>('list');
  const [searchText, setSearchText] = useState('');
  const [discipline, setDiscipline] = useState<string | null>(null);

  const gyms = directoryQuery.data?.gyms;
  const index = useMemo(() => indexGyms(gyms ?? []), [gyms]);
  const disciplines = useMemo(() => listDisciplines(gyms ?? []), [gyms]);
  const query = useDeferredValue(searchText);
  const filter = useMemo(() => ({ query, discipline }), [query, discipline]);
  const viewOptions = VIEW_MODES.map((value) => ({ value, label: t(`views.${value}`) }));

  function handleMapLoadFailure(): void {
    setViewMode('list');
    showInfoToast(t('map.loadFailed'));
  }

  return (
    <Screen
      layout="list"
      title={t('title')}
      actions={
        map.isAvailable && (
          <SegmentedControl compact options={viewOptions} value={viewMode} onChange={setViewMode} />
        )
      }
    >
      <Column gap="sm">
        <SearchField placeholder={t('search')} value={searchText} onChangeText={setSearchText} />
        <ChipRow>
          <SearchOriginDropdown />
          <DisciplineFilter disciplines={disciplines} value={discipline} onChange={setDiscipline} />
          <CountryFilter />
        </ChipRow>
      </Column>
      <QueryState query={directoryQuery} skeleton={<DirectorySkeleton />}>
        {() =>
          viewMode === 'map' && index.length > 0 ? (
            <DirectoryMap index={index} filter={filter} onLoadFailure={handleMapLoadFailure} />
          ) : (
            <DirectoryList index={index} filter={filter} onRefresh={directoryQuery.refetch} />
          )
        }
      </QueryState>
    </Screen>
  );
}
