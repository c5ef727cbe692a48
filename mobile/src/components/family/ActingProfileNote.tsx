import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFamilyProfiles } from '../../api/family';
import { useProfileId } from '../../store/accountStore';
import { Avatar, Row, Text } from '../ui';

export type ActingProfilePurpose = 'booking' | 'joining' | 'viewing';

interface ActingProfileNoteProps {
  purpose: ActingProfilePurpose;
}

/** Names the acting family member. It renders nothing for a user without child profiles. */
export function ActingProfileNote({ purpose }: ActingProfileNoteProps): ReactNode {
  const { t } = useTranslation('family');
  const actingProfileId = useProfileId();
  const profiles = useFamilyProfiles();
  const profile = profiles.find(({ id }) => id === actingProfileId);
  if (!profile || profiles.length === 1) return null;

  return (
    <Row style={styles.shrinking}>
      <Avatar name={profile.display_name} photoUrl={profile.photo_url} size={28} />
      <Text variant="label" numberOfLines={1} style={styles.shrinking}>
        {t(`acting.${purpose}`, { name: profile.display_name })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
