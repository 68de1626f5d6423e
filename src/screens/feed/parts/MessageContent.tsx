import type { Message } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Card, Divider, FactRow, Icon, Text, Touchable } from '../../../components/common';
import { EventRow, EventRowSkeleton } from '../../../components/events/EventRow';
import { PersonRow } from '../../../components/teachers/PersonRow';
import { useEvent } from '../../../hooks/data/useEvent';
import { useNow } from '../../../hooks/useNow';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { formatTeacherName } from '../../../utils/names';
import { formatDayAndTime, toWallTime } from '../../../utils/times';
import { UncroppedPhoto } from './UncroppedPhoto';

/** The message is readable without its event, so a failed request renders nothing. */
function MessageEvent({ eventId, now }: { eventId: string; now: Date }): ReactElement | null {
  const navigation = useStackNavigation();
  const { data: event, isPending } = useEvent(eventId);
  if (!event) return isPending ? <EventRowSkeleton count={1} /> : null;
  return (
    <EventRow event={event} now={now} onPress={() => navigation.navigate('Event', { eventId })} />
  );
}

export function MessageContent({ message }: { message: Message }): ReactElement {
  const navigation = useStackNavigation();
  const now = useNow();
  const { author, eventId } = message;

  return (
    <>
      <Card gap="lg">
        <Touchable
          feedback="row"
          onPress={() => navigation.navigate('Teacher', { teacherId: author.id })}
        >
          <PersonRow
            name={formatTeacherName(author)}
            photoUrl={author.photoUrl}
            subtitle={formatDayAndTime(toWallTime(message.createdAt), now)}
            trailing={<Icon name="chevron-right" color="inkMuted" />}
          />
        </Touchable>
        <Divider />
        <Text selectable>{message.text}</Text>
        {message.imageUrl ? <UncroppedPhoto url={message.imageUrl} /> : null}
        <FactRow
          icon="account-multiple-outline"
          text={eventId ? 'Sent to attendees only' : 'Sent to all followers'}
        />
      </Card>
      {eventId ? <MessageEvent eventId={eventId} now={now} /> : null}
    </>
  );
}
