import type { YogaStyle } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme, yogaStyleIcons } from '../../theme';
import { Icon, Text } from '../common';

const MAX_DISPLAYED_COUNT = 99;
const DISC_SIZE = 36;
const BADGE_SIZE = 20;

interface MapPinProps {
  yogaStyle: YogaStyle;
  /** A count above one is shown in a badge. */
  eventCount?: number;
  selected?: boolean;
}

export function MapPin({ yogaStyle, eventCount = 1, selected }: MapPinProps): ReactElement {
  const styles = useStyles();
  const { solid } = useTheme().yogaStyleColors[yogaStyle];
  return (
    <View style={styles.frame}>
      <View style={[styles.ring, selected && styles.selectedRing]}>
        <View style={[styles.disc, { backgroundColor: solid }]}>
          <Icon name={yogaStyleIcons[yogaStyle]} color="onFill" />
        </View>
      </View>
      {eventCount > 1 && (
        <View style={styles.badge}>
          <Text variant="captionStrong" color="canvas" allowFontScaling={false}>
            {eventCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : eventCount}
          </Text>
        </View>
      )}
    </View>
  );
}

// Android clips a marker to its frame, so the badge and the shadow stay inside it.
const useStyles = createThemedStyles(({ palette, radii, shadows, sizes, spacing }) => ({
  frame: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: spacing.xs, borderRadius: radii.pill },
  selectedRing: { backgroundColor: palette.ink },
  disc: {
    ...shadows.card,
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: palette.surface,
    borderRadius: radii.pill,
  },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: BADGE_SIZE,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: palette.surface,
    borderRadius: radii.pill,
    backgroundColor: palette.ink,
  },
}));
