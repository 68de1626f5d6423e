import type { StudioEventGroup } from '@unfurl/contract';
import type { ComponentProps, ReactElement } from 'react';
import { EmptyView } from '../../../components/common';

const WORDING_BY_GROUP: Record<StudioEventGroup, ComponentProps<typeof EmptyView>> = {
  published: {
    icon: 'calendar-plus',
    title: 'Nothing on your timetable',
    message: 'Tap New event. Your followers see it as soon as you publish.',
  },
  draft: {
    icon: 'pencil-outline',
    title: 'No drafts',
    message: 'Save an event as a draft to finish it later. Only you can see it.',
  },
  past: {
    icon: 'history',
    title: 'No past events',
    message: 'Events move here when they end, with their registrations.',
  },
};

export function EmptyEventGroup({ group }: { group: StudioEventGroup }): ReactElement {
  return <EmptyView {...WORDING_BY_GROUP[group]} />;
}
