import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFamilyProfiles } from '../../api/family';
import { playSelectionHaptic } from '../../services/feedback';
import { selectProfile, useProfileId } from '../../store/accountStore';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { getShortName } from '../../utils/familyNames';
import { Avatar, Text, Touchable, useIsNarrowLayout } from '../ui';

/** Selects the acting family member. It renders nothing for a user without child profiles. */
export function ProfileSwitcher(): ReactNode {
  const { t } = useTranslation('family');
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const actingProfileId = useProfileId();
  const profiles = useFamilyProfiles();
  if (profiles.length === 1) return null;

  const names = profiles.map((profile) => profile.display_name);
  return (
    <View role="radiogroup" aria-label={t('switcher.label')} style={styles.group}>
      {profiles.map(({ id, display_name: name, photo_url: photoUrl }) => {
        const isSelected = id === actingProfileId;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            style={[styles.option, isSelected && styles.selectedOption]}
            onPress={() => {
              playSelectionHaptic();
              selectProfile(id);
            }}
          >
            {!isNarrow && <Avatar name={name} photoUrl={photoUrl} size={32} />}
            <Text
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? 'primary' : 'text'}
              numberOfLines={1}
              style={styles.name}
            >
              {getShortName(name, names)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  selectedOption: { borderColor: colors.primary },
  name: { flexShrink: 1, paddingHorizontal: spacing.sm },
}));
