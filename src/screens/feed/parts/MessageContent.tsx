import type { Message } from '@unfurl/contract';
import type { ReactElement } from 'react';
import {
  Card,
  Divider,
  FactRow,
  Icon,
  ListGroup,
  ListRow,
  Text,
  Touchable,
} from '../../../components/common';
import { PersonRow } from '../../../components/teachers/PersonRow';
import { useNow } from '../../../hooks/useNow';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { formatTeacherName } from '../../../utils/names';
import { formatDayAndTime, toWallTime } from '../../../utils/times';
import { UncroppedPhoto } from './UncroppedPhoto';

export function MessageContent({ message }: { message: Message }): ReactElement {
  const navigation = useStackNavigation();
  const now = useNow();
  const { author, eventId, eventTitle } = message;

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
      {eventId && eventTitle ? (
        <ListGroup>
          <ListRow
            icon="calendar-check"
            label={eventTitle}
            description="View the event"
            onPress={() => navigation.navigate('Event', { eventId })}
          />
        </ListGroup>
      ) : null}
    </>
  );
}
