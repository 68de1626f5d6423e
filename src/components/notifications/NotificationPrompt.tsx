import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useStoredValue } from '../../hooks/useStoredValue';
import { Button, Card, IconDisc, Row, Stack, Text } from '../common';

const PROMPT_TEXTS = {
  booking: {
    title: 'Hear if plans change',
    message: 'Get a notification if this event moves or is cancelled.',
  },
  following: {
    title: 'Hear from your teachers',
    message: 'Get a notification when they post something new.',
  },
};

interface NotificationPromptProps {
  /** Each reason is dismissed separately. */
  reason?: keyof typeof PROMPT_TEXTS;
  style?: StyleProp<ViewStyle>;
}

/** Explains the system's permission request. Renders nothing once it is answered or dismissed. */
export function NotificationPrompt({
  reason = 'booking',
  style,
}: NotificationPromptProps): ReactElement | null {
  const { permission, requestPermission } = useNotificationPermission();
  const [isDismissed, setIsDismissed] = useStoredValue(`notificationPrompt/${reason}`, false);
  if (permission !== 'undetermined' || isDismissed) return null;

  const { title, message } = PROMPT_TEXTS[reason];
  return (
    <Card variant="outlined" style={style}>
      <Row gap="md">
        <IconDisc icon="bell-ring-outline" size={44} />
        <Stack fill gap="xxs">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="detail" color="inkMuted">
            {message}
          </Text>
        </Stack>
      </Row>
      <Row>
        <Button label="Not now" variant="text" compact fill onPress={() => setIsDismissed(true)} />
        <Button
          label="Turn on"
          aria-label="Turn on notifications"
          variant="secondary"
          compact
          fill
          onPress={requestPermission}
        />
      </Row>
    </Card>
  );
}
