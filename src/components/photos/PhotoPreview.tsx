import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Avatar, IconDisc, Photo, Text, Touchable } from '../common';

const AVATAR_SIZE = 88;

interface PreviewProps {
  photoUrl: string | null;
  /** A file on the phone, shown instead of `photoUrl`. */
  localUri: string | null;
}

function LocalPhoto({ uri }: { uri: string }): ReactElement {
  return (
    <Image source={uri} accessibilityLabel="" contentFit="cover" style={StyleSheet.absoluteFill} />
  );
}

export function AvatarPreview(props: PreviewProps & { personName: string }): ReactElement {
  const { personName, photoUrl, localUri } = props;
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      <Avatar name={personName} photoUrl={photoUrl} size={AVATAR_SIZE} />
      {localUri ? <LocalPhoto uri={localUri} /> : null}
    </View>
  );
}

export function WidePreview({ photoUrl, localUri }: PreviewProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.wide}>
      {photoUrl ? <Photo url={photoUrl} size="medium" /> : null}
      {localUri ? <LocalPhoto uri={localUri} /> : null}
    </View>
  );
}

export function AddPhotoTile({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable feedback="card" onPress={onPress} style={styles.tile}>
      <IconDisc icon="image-plus-outline" size={44} />
      <Text variant="detailStrong" color="brand">
        Add photo
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ palette, radii, spacing }) => ({
  avatar: { borderRadius: radii.pill, overflow: 'hidden' },
  wide: {
    aspectRatio: 16 / 9,
    borderRadius: radii.card,
    backgroundColor: palette.brandWash,
    overflow: 'hidden',
  },
  tile: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.gutter,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
    borderRadius: radii.card,
    backgroundColor: palette.surface,
  },
}));
