import type { YogaEvent } from '@unfurl/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Stack } from '../../../components/common';
import { useRefreshControl } from '../../../components/data';
import { EventCover } from '../../../components/events/EventCover';
import { createThemedStyles, radii } from '../../../theme';
import { EventToolbar, TOOLBAR_HEIGHT } from './EventToolbar';

export const COVER_HEIGHT = 220;

const COVER_OVERLAP = radii.panel;
const COLLAPSE_OFFSET = COVER_HEIGHT - COVER_OVERLAP - TOOLBAR_HEIGHT;

interface CoverScrollViewProps {
  event: YogaEvent;
  onRefresh: () => Promise<{ error: Error | null }>;
  children: ReactNode;
}

/** Scrolls the cover and `children` under a toolbar, which turns opaque once the cover has gone. */
export function CoverScrollView({
  event,
  onRefresh,
  children,
}: CoverScrollViewProps): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const [isCoverVisible, setIsCoverVisible] = useState(true);

  return (
    <>
      <EventToolbar event={event} isOverCover={isCoverVisible} />
      <ScrollView
        tabIndex={0}
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsCoverVisible(nativeEvent.contentOffset.y < COLLAPSE_OFFSET)
        }
      >
        <EventCover event={event} height={COVER_HEIGHT} photoSize="large" />
        <Stack gutter gap="xl" style={styles.panel}>
          {children}
        </Stack>
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles(({ palette, spacing }) => ({
  panel: {
    marginTop: -COVER_OVERLAP,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.xl,
    borderTopLeftRadius: COVER_OVERLAP,
    borderTopRightRadius: COVER_OVERLAP,
    backgroundColor: palette.canvas,
  },
}));
