import { getPhotoVariantUrl } from '@unfurl/contract';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { createThemedStyles } from '../../../theme';

/** Takes the photo's own proportions once it has loaded, so that a poster or timetable is legible. */
export function UncroppedPhoto({ url }: { url: string }): ReactElement {
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(3 / 2);
  return (
    <Image
      accessible
      accessibilityLabel="Attached photo"
      // Feed's card has cached this variant, so it also shows offline.
      source={getPhotoVariantUrl(url, 'medium')}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={[styles.photo, { aspectRatio }]}
    />
  );
}

const useStyles = createThemedStyles(({ palette, radii }) => ({
  photo: { borderRadius: radii.control, backgroundColor: palette.brandWash },
}));
