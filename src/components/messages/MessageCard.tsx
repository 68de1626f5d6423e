import type { Message } from '@unfurl/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';
import { formatTeacherName } from '../../utils/names';
import { removeBlankLines } from '../../utils/text';
import { formatTimeAgo } from '../../utils/times';
import {
  Card,
  Icon,
  Photo,
  Skeleton,
  SkeletonGroup,
  Stack,
  StatusPill,
  Text,
  Touchable,
} from '../common';
import { PersonPlaceholder, PersonRow } from '../teachers/PersonRow';

interface MessageCardProps {
  message: Message;
  now: Date;
  onPress: (message: Message) => void;
}

function MessagePhoto({ url }: { url: string }): ReactElement {
  const { palette } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label="Attached photo"
      style={[styles.photo, { backgroundColor: palette.brandWash }]}
    >
      <Icon name="image-outline" size="tile" color="brand" />
      <Photo url={url} size="medium" />
    </View>
  );
}

export const MessageCard = memo(function MessageCard({
  message,
  now,
  onPress,
}: MessageCardProps): ReactElement {
  return (
    <Card variant="outlined">
      <Touchable feedback="card" onPress={() => onPress(message)}>
        <Stack>
          <PersonRow
            name={formatTeacherName(message.author)}
            photoUrl={message.author.photoUrl}
            subtitle={formatTimeAgo(message.createdAt, now)}
            trailing={<Icon name="format-quote-close" size="tile" color="hairline" />}
          />
          {message.eventTitle ? (
            <StatusPill
              icon="calendar-check"
              tone="notice"
              label={`For attendees of ${message.eventTitle}`}
            />
          ) : null}
          <Text numberOfLines={4}>{removeBlankLines(message.text)}</Text>
          {message.imageUrl ? <MessagePhoto url={message.imageUrl} /> : null}
        </Stack>
      </Touchable>
    </Card>
  );
});

export function MessageCardSkeleton({ count = 3 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup count={count}>
      <Card variant="outlined">
        <PersonPlaceholder />
        <Skeleton />
        <Skeleton />
        <Skeleton width="60%" />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  photo: {
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
  },
});
