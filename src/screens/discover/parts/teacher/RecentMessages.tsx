import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, FactRow, Rail, Section, Text } from '../../../../components/common';
import { useTeacherMessages } from '../../../../hooks/data/useMessages';
import { useNow } from '../../../../hooks/useNow';
import { useStackNavigation } from '../../../../hooks/useStackNavigation';
import { formatTimeAgo } from '../../../../utils/times';

const MAX_MESSAGE_COUNT = 5;

/** Short excerpts in a rail, so that the events below stay within reach. */
export function RecentMessages({ teacherId }: { teacherId: string }): ReactElement | null {
  const navigation = useStackNavigation();
  const now = useNow();
  const { data: messages } = useTeacherMessages(teacherId);
  if (!messages?.length) return null;

  const isScrollable = messages.length > 1;
  const cards = messages.slice(0, MAX_MESSAGE_COUNT).map(message => (
    <Card
      key={message.id}
      gap="sm"
      style={isScrollable && styles.railCard}
      onPress={() => navigation.navigate('Message', { messageId: message.id })}
    >
      <FactRow
        icon={message.imageUrl ? 'image-outline' : 'message-text-outline'}
        text={formatTimeAgo(message.createdAt, now)}
      />
      <Text variant="detail" numberOfLines={3}>
        {message.text}
      </Text>
    </Card>
  ));

  return <Section title="Recent messages">{isScrollable ? <Rail>{cards}</Rail> : cards}</Section>;
}

const styles = StyleSheet.create({ railCard: { width: 264 } });
