import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Gym } from '../../api/generated';
import { useMyMemberships } from '../../api/memberships';
import { useIsActingForChild } from '../../store/accountStore';
import { selectGym } from '../../store/selectedGymStore';
import { radius, sizes, spacing } from '../../theme';
import { isActiveMembership } from '../../utils/memberships';
import {
  Dropdown,
  type DropdownAction,
  type DropdownOption,
  Icon,
  Row,
  Text,
  Touchable,
  useIsNarrowLayout,
} from '../ui';

interface GymSwitcherProps {
  gym: Gym;
  /** Small text above the gym's name. */
  caption?: string;
  /** A screen title under the gym's name, which is then shown small. */
  title?: string;
}

/** A tab's title, which opens the menu of the user's gyms and the ways to add one. */
export function GymSwitcher({ gym, caption, title }: GymSwitcherProps): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isActingForChild = useIsActingForChild();
  const { data: memberships = [] } = useMyMemberships();
  const nameVariant = useIsNarrowLayout() ? 'section' : 'heading';

  const options: DropdownOption<string>[] = memberships
    .filter(isActiveMembership)
    .map((membership) => ({
      value: membership.gym_id,
      label: membership.gym.name,
      icon: 'business-outline',
    }));
  const actions: DropdownAction[] = [
    {
      label: t('gymSwitcher.join'),
      icon: 'key-outline',
      onPress: () => navigation.navigate('JoinWithCode'),
    },
    {
      label: t('gymSwitcher.discover'),
      icon: 'compass-outline',
      onPress: () => navigation.navigate('DiscoverGyms'),
    },
  ];
  if (!isActingForChild) {
    actions.push({
      label: t('gymSwitcher.create'),
      icon: 'add-circle-outline',
      onPress: () => navigation.navigate('CreateGym'),
    });
  }

  return (
    <Dropdown
      label={t('gymSwitcher.label')}
      options={options}
      value={gym.id}
      onChange={selectGym}
      actions={actions}
      align="left"
      renderTrigger={(openMenu) => (
        <Touchable
          aria-label={`${t('gymSwitcher.label')}: ${gym.name}`}
          onPress={openMenu}
          style={styles.trigger}
        >
          {Boolean(caption) && (
            <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {caption}
            </Text>
          )}
          <Row gap="xs">
            <Text
              variant={title ? 'caption' : nameVariant}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.name}
            >
              {gym.name}
            </Text>
            <Icon name="chevron-down" size={title ? 14 : 18} />
          </Row>
          {Boolean(title) && (
            <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
              {title}
            </Text>
          )}
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  trigger: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    marginLeft: -spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radius.control,
  },
  name: { flexShrink: 1 },
});
