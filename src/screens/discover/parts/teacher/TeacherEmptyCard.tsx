import type { ReactElement } from 'react';
import { Card } from '../../../../components/common';
import { NoteRow } from '../../../../components/events/NoteRow';

export type TeacherSection = 'events' | 'messages';

interface TeacherEmptyCardProps {
  section: TeacherSection;
  following: boolean;
}

export function TeacherEmptyCard({ section, following }: TeacherEmptyCardProps): ReactElement {
  const message = following
    ? `New ${section} will appear here and in your Feed.`
    : `Follow to see their ${section} in your Feed.`;
  return (
    <Card>
      {section === 'events' ? (
        <NoteRow icon="calendar-blank-outline" title="Nothing planned yet" message={message} />
      ) : (
        <NoteRow
          icon="message-text-outline"
          title={following ? 'No messages yet' : 'Messages are for followers'}
          message={message}
        />
      )}
    </Card>
  );
}
