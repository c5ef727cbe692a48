import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFamilyProfiles } from '../../api/family';
import { selectProfile, useProfileId } from '../../store/accountStore';
import { radius, sizes, spacing } from '../../theme';
import { Dropdown, Icon, Touchable } from '../ui';
import { ActingProfileNote, type ActingProfilePurpose } from './ActingProfileNote';

interface ActingProfileMenuProps {
  purpose: ActingProfilePurpose;
}

/** An ActingProfileNote that opens a menu of the family's profiles. */
export function ActingProfileMenu({ purpose }: ActingProfileMenuProps): ReactNode {
  const { t } = useTranslation('family');
  const actingProfileId = useProfileId();
  const profiles = useFamilyProfiles();
  if (profiles.length === 1) return null;

  return (
    <Dropdown
      label={t('switcher.label')}
      options={profiles.map(({ id, display_name }) => ({ value: id, label: display_name }))}
      value={actingProfileId}
      onChange={selectProfile}
      align="left"
      renderTrigger={(openMenu) => (
        <Touchable onPress={openMenu} style={styles.trigger}>
          <ActingProfileNote purpose={purpose} />
          <Icon name="chevron-down" size={16} />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  trigger: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radius.control,
  },
});
