import type { YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { CoverToolbar } from '../../../components/covers/CoverToolbar';
import { SafetyMenu } from '../../../components/safety/SafetyMenu';
import { ShareButton } from '../../../components/sharing/ShareButton';

interface EventToolbarProps {
  event: YogaEvent;
  isOverCover: boolean;
}

export function EventToolbar({ event, isOverCover }: EventToolbarProps): ReactElement {
  return (
    <CoverToolbar
      title={event.title}
      isOverCover={isOverCover}
      renderActions={variant => (
        <>
          {event.publishedAt !== null && (
            <ShareButton collection="events" id={event.id} title={event.title} variant={variant} />
          )}
          {event.teacher && (
            <SafetyMenu
              person={event.teacher}
              reportTarget={{ targetType: 'event', targetId: event.id }}
              variant={variant}
            />
          )}
        </>
      )}
    />
  );
}
