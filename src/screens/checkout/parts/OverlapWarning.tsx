import type { ReactElement } from 'react';
import { Banner } from '../../../components/common';
import { useOverlappingEvents } from '../../../hooks/data/useOverlappingEvents';
import { formatEventStart } from '../../../utils/eventTimes';

interface OverlapWarningProps {
  eventId: string;
  now: Date;
}

export function OverlapWarning({ eventId, now }: OverlapWarningProps): ReactElement | null {
  const [firstEvent, ...otherEvents] = useOverlappingEvents(eventId);
  if (!firstEvent) return null;

  const others = otherEvents.length > 0 ? ` and ${otherEvents.length} more` : '';
  return (
    <Banner
      tone="caution"
      icon="calendar-alert"
      title="This overlaps with your schedule"
      message={`You also have ${firstEvent.title} (${formatEventStart(firstEvent, now)})${others}. You can still book.`}
    />
  );
}
