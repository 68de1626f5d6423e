import { getPhotoVariantUrl, type PhotoSize } from '@unfurl/contract';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface PhotoProps {
  url: string;
  size: PhotoSize;
}

/** Covers its parent with an upload. The parent's own content shows until the photo has loaded. */
export function Photo({ url, size }: PhotoProps): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Image
        source={getPhotoVariantUrl(url, size)}
        recyclingKey={url}
        accessibilityLabel=""
        contentFit="cover"
        cachePolicy="memory-disk"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
