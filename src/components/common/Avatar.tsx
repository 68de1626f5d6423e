import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';
import { hashText } from '../../utils/hash';
import { getInitials } from '../../utils/names';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { Text } from './Text';

const AVATAR_TONES = ['brand', 'notice', 'caution'] as const;

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

/** Decorative: show the person's name beside it. */
export function Avatar({ name, photoUrl, size = 48 }: AvatarProps): ReactElement {
  const { tones } = useTheme();
  const tone = AVATAR_TONES[hashText(name) % AVATAR_TONES.length] ?? 'brand';
  const initials = getInitials(name);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: tones[tone].wash }]}
    >
      {initials ? (
        <Text
          variant="bodyStrong"
          color={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="account" size={size * 0.6} color={tone} />
      )}
      {photoUrl ? <Photo url={photoUrl} size="small" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
