import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';
import { getAvailableData, OfflineBar, QueryView } from '../../components/data';
import { MessageCardSkeleton } from '../../components/messages/MessageCard';
import { useEntity } from '../../hooks/data/useEntity';
import type { StackScreenProps } from '../../types/routes';
import { MessageActions } from './parts/MessageActions';
import { MessageContent } from './parts/MessageContent';

export function MessageScreen({ route }: StackScreenProps<'Message'>): ReactElement {
  const query = useEntity('message', route.params.messageId);
  const availableMessage = getAvailableData(query);

  const header = (
    <>
      <TopBar
        title="Message"
        actions={availableMessage && <MessageActions message={availableMessage} />}
      />
      <OfflineBar updatedAt={query.dataUpdatedAt} />
    </>
  );

  return (
    <Page header={header} gap="lg">
      <QueryView query={query} skeleton={<MessageCardSkeleton count={1} />}>
        {message => <MessageContent message={message} />}
      </QueryView>
    </Page>
  );
}
