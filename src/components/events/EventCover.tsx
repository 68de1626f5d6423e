import type { PhotoSize, YogaEvent } from '@unfurl/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes } from '../../theme';
import { Photo } from '../common';
import { DrawnCover } from './cover/DrawnCover';

type CoveredEvent = Pick<YogaEvent, 'id' | 'styles' | 'imageUrl'>;

interface EventCoverProps {
  event: CoveredEvent;
  height: number;
  photoSize?: PhotoSize;
  style?: StyleProp<ViewStyle>;
  /** Rendered over the picture. */
  children?: ReactNode;
}

interface EventThumbnailProps {
  event: CoveredEvent;
  size?: number;
}

/** The event's photo over a drawn scene, which shows when there is no photo or it cannot load. */
export function EventCover({
  event,
  height,
  photoSize = 'medium',
  style,
  children,
}: EventCoverProps): ReactElement {
  return (
    <View style={[styles.cover, { height }, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <DrawnCover yogaStyle={event.styles[0]} seed={event.id} />
      </View>
      {event.imageUrl ? <Photo url={event.imageUrl} size={photoSize} /> : null}
      {children}
    </View>
  );
}

export function EventThumbnail({
  event,
  size = sizes.thumbnail,
}: EventThumbnailProps): ReactElement {
  return (
    <EventCover
      event={event}
      height={size}
      photoSize="small"
      style={[styles.thumbnail, { width: size }]}
    />
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  thumbnail: { borderRadius: radii.control },
});
