import type { Message } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Card,
  IconButton,
  Photo,
  Row,
  Stack,
  StatusPill,
  Text,
  Touchable,
} from '../../../components/common';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { createThemedStyles } from '../../../theme';
import { removeBlankLines } from '../../../utils/text';
import { formatTimeAgo } from '../../../utils/times';

const THUMBNAIL_SIZE = 72;

interface SentMessageCardProps {
  message: Message;
  now: Date;
  onPress: () => void;
  onDelete: () => void;
}

export function SentMessageCard({
  message,
  now,
  onPress,
  onDelete,
}: SentMessageCardProps): ReactElement {
  const styles = useStyles();
  const isOffline = useIsOffline();
  return (
    <Card gap="none">
      <Touchable feedback="card" onPress={onPress}>
        <Stack>
          {message.eventTitle ? (
            <StatusPill icon="calendar-check" tone="notice" label={message.eventTitle} />
          ) : (
            <StatusPill icon="account-multiple-outline" tone="brand" label="All followers" />
          )}
          <Row gap="md" align="flex-start">
            <Stack fill>
              <Text numberOfLines={3}>{removeBlankLines(message.text)}</Text>
            </Stack>
            {message.imageUrl ? (
              <View style={styles.thumbnail}>
                <Photo url={message.imageUrl} size="small" />
              </View>
            ) : null}
          </Row>
        </Stack>
      </Touchable>
      <Row justify="space-between" style={styles.footer}>
        <Text variant="detail" color="inkMuted">
          {formatTimeAgo(message.createdAt, now)}
        </Text>
        <IconButton
          icon="trash-can-outline"
          label="Delete"
          disabled={isOffline}
          onPress={onDelete}
        />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ palette, radii, spacing }) => ({
  footer: { marginRight: -spacing.md, marginBottom: -spacing.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: palette.brandWash,
  },
}));
