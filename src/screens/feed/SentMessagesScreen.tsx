import { useState, type ReactElement } from 'react';
import { Button, EmptyView, Page, TopBar } from '../../components/common';
import { OfflineBar, PagedListView } from '../../components/data';
import { MessageCardSkeleton } from '../../components/messages/MessageCard';
import { useTeacherMessages } from '../../hooks/data/useMessages';
import { useNow } from '../../hooks/useNow';
import { useCurrentUser } from '../../hooks/useSession';
import type { StackScreenProps } from '../../types/routes';
import { DeleteMessageDialog } from './parts/DeleteMessageDialog';
import { SentMessageCard } from './parts/SentMessageCard';

export function SentMessagesScreen({ navigation }: StackScreenProps<'SentMessages'>): ReactElement {
  const query = useTeacherMessages(useCurrentUser().id);
  const now = useNow();
  const [deletionTargetId, setDeletionTargetId] = useState<string | null>(null);

  return (
    <Page
      scroll={false}
      header={
        <>
          <TopBar title="Messages" />
          <OfflineBar updatedAt={query.dataUpdatedAt} />
        </>
      }
      footer={
        <Button
          label="New message"
          icon="square-edit-outline"
          onPress={() => navigation.navigate('Composer')}
        />
      }
    >
      <PagedListView
        query={query}
        data={query.data}
        keyExtractor={message => message.id}
        renderItem={({ item }) => (
          <SentMessageCard
            message={item}
            now={now}
            onPress={() => navigation.navigate('Message', { messageId: item.id })}
            onDelete={() => setDeletionTargetId(item.id)}
          />
        )}
        skeleton={<MessageCardSkeleton />}
        empty={
          <EmptyView
            icon="message-text-outline"
            title="No messages yet"
            message="Share a thought with your followers, or send an update to the people booked on an event."
          />
        }
      />
      <DeleteMessageDialog messageId={deletionTargetId} onClose={() => setDeletionTargetId(null)} />
    </Page>
  );
}
