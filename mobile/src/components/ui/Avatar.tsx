import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeviceServices } from '../../services/deviceServices';
import { getMonogramTone, type Tone, useTheme } from '../../theme';
import { getInitials } from '../../utils/initials';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** A `photo_url` from the API. The monogram shows when it is empty and until the photo loads. */
  photoUrl?: string;
  size?: number;
  /** People are circles and gyms are squares. */
  shape?: 'circle' | 'square';
  tone?: Tone;
}

export function Avatar({
  name,
  photoUrl,
  size = 40,
  shape = 'circle',
  tone = getMonogramTone(name),
}: AvatarProps): ReactNode {
  const { apiBaseUrl } = useDeviceServices();
  const { getTint } = useTheme();
  const frame = {
    width: size,
    height: size,
    borderRadius: shape === 'circle' ? size / 2 : size / 4,
    backgroundColor: getTint(tone),
  };
  return (
    <View aria-hidden style={[styles.avatar, frame]}>
      <Text
        variant="row"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: Math.round(size * 0.35), lineHeight: Math.round(size * 0.5) }}
      >
        {getInitials(name)}
      </Text>
      {photoUrl ? (
        <Image
          alt=""
          source={{ uri: `${apiBaseUrl}${photoUrl}` }}
          recyclingKey={photoUrl}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
