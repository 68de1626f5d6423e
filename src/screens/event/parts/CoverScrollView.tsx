import type { YogaEvent } from '@unfurl/contract';
import { type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { CoverPanel } from '../../../components/covers/CoverPanel';
import { useCoverVisibility } from '../../../components/covers/useCoverVisibility';
import { useRefreshControl } from '../../../components/data';
import { EventCover } from '../../../components/events/EventCover';
import { EventToolbar } from './EventToolbar';

export const COVER_HEIGHT = 220;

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
  const refreshControl = useRefreshControl(onRefresh);
  const { isCoverVisible, handleScroll } = useCoverVisibility(COVER_HEIGHT);

  return (
    <>
      <EventToolbar event={event} isOverCover={isCoverVisible} />
      <ScrollView
        tabIndex={0}
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        <EventCover event={event} height={COVER_HEIGHT} photoSize="large" />
        <CoverPanel>{children}</CoverPanel>
      </ScrollView>
    </>
  );
}
