import type { Query, QueryClient } from '@tanstack/react-query';
import type { EventUpdatedFrame } from '@unfurl/contract';
import type { Unsubscribe } from '../../types/device';

interface FrameReplay {
  recordFrame(frame: EventUpdatedFrame): void;
  /** Call it after a gap in the frames, when the recorded ones may no longer be the latest. */
  discardFrames(): void;
  stop: Unsubscribe;
}

/**
 * A response can be older than a frame that overtook it, and would undo that frame's update. When a
 * fetch succeeds, `applyFrame` receives each event's latest frame that was recorded during it.
 */
export function startFrameReplay(
  queryClient: QueryClient,
  applyFrame: (frame: EventUpdatedFrame) => void,
): FrameReplay {
  const queryCache = queryClient.getQueryCache();
  const framesByQuery = new Map<Query, Record<string, EventUpdatedFrame>>();

  return {
    recordFrame(frame) {
      for (const query of queryCache.findAll({ fetchStatus: 'fetching' })) {
        framesByQuery.set(query, { ...framesByQuery.get(query), [frame.eventId]: frame });
      }
    },
    discardFrames: () => framesByQuery.clear(),
    stop: queryCache.subscribe(event => {
      if (event.type !== 'updated' || event.query.state.fetchStatus !== 'idle') return;
      const frames = Object.values(framesByQuery.get(event.query) ?? {});
      framesByQuery.delete(event.query);
      if (event.action.type === 'success') frames.forEach(applyFrame);
    }),
  };
}
