import type { Message } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Card, Divider, FactRow, Icon, Section, Touchable } from '../../../components/common';
import { EventRow, EventRowSkeleton } from '../../../components/events/EventRow';
import { LinkedText } from '../../../components/links/LinkedText';
import { PersonRow } from '../../../components/teachers/PersonRow';
import { useEvent } from '../../../hooks/data/useEvent';
import { useEventSearch } from '../../../hooks/data/useSearch';
import { useDetailNavigation } from '../../../hooks/useDetailNavigation';
import { useNow } from '../../../hooks/useNow';
import { formatTeacherName } from '../../../utils/names';
import { formatDayAndTime, toWallTime } from '../../../utils/times';
import { UncroppedPhoto } from './UncroppedPhoto';

const AUTHOR_EVENT_COUNT = 3;

/** The message is readable without its event, so a failed request renders nothing. */
function MessageEvent({ eventId, now }: { eventId: string; now: Date }): ReactElement | null {
  const { openEvent } = useDetailNavigation();
  const { data: event, isPending } = useEvent(eventId);
  if (!event) return isPending ? <EventRowSkeleton count={1} /> : null;
  return <EventRow event={event} now={now} onPress={openEvent} />;
}

function AuthorEvents({ authorId, now }: { authorId: string; now: Date }): ReactElement | null {
  const { openEvent } = useDetailNavigation();
  const { data: events } = useEventSearch({ teacherId: authorId, limit: AUTHOR_EVENT_COUNT });
  if (!events?.length) return null;
  return (
    <Section title="Their next events">
      {events.map(event => (
        <EventRow key={event.id} event={event} now={now} onPress={openEvent} />
      ))}
    </Section>
  );
}

export function MessageContent({ message }: { message: Message }): ReactElement {
  const { openTeacher } = useDetailNavigation();
  const now = useNow();
  const { author, eventId } = message;

  return (
    <>
      <Card gap="lg">
        <Touchable feedback="row" onPress={() => openTeacher(author)}>
          <PersonRow
            name={formatTeacherName(author)}
            photoUrl={author.photoUrl}
            subtitle={formatDayAndTime(toWallTime(message.createdAt), now)}
            trailing={<Icon name="chevron-right" color="inkMuted" />}
          />
        </Touchable>
        <Divider />
        <LinkedText text={message.text} />
        {message.imageUrl ? <UncroppedPhoto url={message.imageUrl} /> : null}
        <FactRow
          icon="account-multiple-outline"
          text={eventId ? 'Sent to attendees only' : 'Sent to all followers'}
        />
      </Card>
      {eventId ? (
        <MessageEvent eventId={eventId} now={now} />
      ) : (
        <AuthorEvents authorId={author.id} now={now} />
      )}
    </>
  );
}
