import type { YogaEvent } from '@unfurl/contract';
import type { EventActionState } from '../../../utils/eventActions';

/** The props that the parts of the event screen share. */
export interface EventPartProps {
  event: YogaEvent;
  state: EventActionState;
  now: Date;
}
