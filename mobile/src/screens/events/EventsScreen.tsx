import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { zEventType } from '../../api/generated/zod.gen';
import { useMyMemberships, useSelectedGym } from '../../api/memberships';
import { GymEventList } from '../../components/events/GymEventList';
import { OpenEventList } from '../../components/events/OpenEventList';
import { SignedUpEventList } from '../../components/events/SignedUpEventList';
import { ActingProfileMenu } from '../../components/family/ActingProfileMenu';
import {
  Chip,
  ChipRow,
  IconButton,
  Screen,
  SegmentedControl,
  type ButtonProps,
} from '../../components/ui';
import type { TabScreenProps } from '../../navigation/types';
import type { EventFilter } from '../../utils/events';

type EventScope = 'gym' | 'open';

const SCOPES: EventScope[] = ['gym', 'open'];
const FILTERS: EventFilter[] = ['all', 'signedUp', ...zEventType.options];

export function EventsScreen({ navigation, route }: TabScreenProps<'Events'>): ReactNode {
  const { t } = useTranslation('events');
  const { isSuccess: areMembershipsLoaded } = useMyMemberships();
  const { gym, isAdmin, isStaff } = useSelectedGym();
  const [selectedScope, setSelectedScope] = useState<EventScope>();
  const scope = selectedScope ?? (areMembershipsLoaded && !gym ? 'open' : 'gym');
  const filter = FILTERS.find((value) => value === route.params?.filter) ?? 'all';

  const createAction = gym &&
    isAdmin && {
      label: t('form.createTitle'),
      onPress: () => navigation.navigate('CreateEvent', { gymId: gym.id }),
    };

  const pastEventsAction = gym &&
    isStaff && {
      label: t('staff.pastEvents'),
      onPress: () => navigation.navigate('ManageEvents', { gymId: gym.id, initialPeriod: 'past' }),
    };

  function selectFilter(newFilter: EventFilter): void {
    navigation.setParams({ filter: newFilter });
  }

  function selectScope(newScope: EventScope): void {
    setSelectedScope(newScope);
    if (filter === 'signedUp') selectFilter('all');
  }

  function getEmptyAction(): ButtonProps {
    if (filter !== 'all')
      return { label: t('empty.showAllEvents'), onPress: () => selectFilter('all') };
    if (scope === 'gym' && createAction) return createAction;
    if (scope === 'gym')
      return { label: t('empty.showOpenEvents'), onPress: () => selectScope('open') };
    return { label: t('empty.discoverGyms'), onPress: () => navigation.navigate('DiscoverGyms') };
  }

  function renderList(): ReactNode {
    if (filter === 'signedUp') return <SignedUpEventList emptyAction={getEmptyAction()} />;
    const ScopeList = scope === 'gym' ? GymEventList : OpenEventList;
    return <ScopeList type={filter} emptyAction={getEmptyAction()} />;
  }

  return (
    <Screen
      layout="list"
      title={t('title')}
      actions={
        <>
          {pastEventsAction && <IconButton icon="time-outline" {...pastEventsAction} />}
          {createAction && <IconButton icon="add" size={28} {...createAction} />}
        </>
      }
    >
      <ActingProfileMenu purpose="viewing" />
      <SegmentedControl
        options={SCOPES.map((value) => ({ value, label: t(`scopes.${value}`) }))}
        // The signed-up list spans both scopes.
        value={filter === 'signedUp' ? undefined : scope}
        onChange={selectScope}
      />
      <ChipRow>
        {FILTERS.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`filters.${value}`)}
            selected={value === filter}
            onPress={() => selectFilter(value)}
          />
        ))}
      </ChipRow>
      {renderList()}
    </Screen>
  );
}
