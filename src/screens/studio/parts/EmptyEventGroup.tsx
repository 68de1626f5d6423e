import type { StudioEventGroup } from '@unfurl/contract';
import type { ComponentProps, ReactElement } from 'react';
import { ListGroup, ListRow } from '../../../components/common';

const WORDING_BY_GROUP: Record<StudioEventGroup, ComponentProps<typeof ListRow>> = {
  published: {
    icon: 'calendar-plus',
    label: 'Nothing on your timetable',
    description: 'Tap New event. Your followers see it as soon as you publish.',
  },
  draft: {
    icon: 'pencil-outline',
    label: 'No drafts',
    description: 'Save an event as a draft to finish it later. Only you can see it.',
  },
  past: {
    icon: 'history',
    label: 'No past events',
    description: 'Events move here when they end, with their registrations.',
  },
};

/** A row, because a full EmptyView would start below the visible part of Studio. */
export function EmptyEventGroup({ group }: { group: StudioEventGroup }): ReactElement {
  return (
    <ListGroup>
      <ListRow {...WORDING_BY_GROUP[group]} />
    </ListGroup>
  );
}
