import { formatRegistrationName, type YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Card, Icon, Row, Stack, Text, Touchable } from '../../../components/common';
import { useRegistrations } from '../../../hooks/data/useRegistrations';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { createThemedStyles } from '../../../theme';
import { CapacityBar } from './CapacityBar';

const MAX_AVATAR_COUNT = 3;
const AVATAR_SIZE = 32;

function AttendeeAvatars({ eventId }: { eventId: string }): ReactElement {
  const styles = useStyles();
  const { registrations } = useRegistrations(eventId, '');
  const attendees = registrations.filter(({ status }) => status === 'confirmed');
  return (
    <Row gap="none">
      {attendees.slice(0, MAX_AVATAR_COUNT).map(attendee => (
        <View key={attendee.id} style={styles.avatar}>
          <Avatar
            name={formatRegistrationName(attendee)}
            photoUrl={attendee.student?.photoUrl}
            size={AVATAR_SIZE}
          />
        </View>
      ))}
    </Row>
  );
}

/** Shows how full `event` is, and opens its registrations. */
export function AttendanceCard({ event }: { event: YogaEvent }): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  return (
    <Card gap="sm">
      <Touchable
        feedback="row"
        onPress={() => navigation.navigate('Registrations', { eventId: event.id })}
        style={styles.button}
      >
        <Row gap="xs">
          <Stack fill>
            <Text variant="bodyStrong" numberOfLines={1}>
              Registrations
            </Text>
          </Stack>
          <AttendeeAvatars eventId={event.id} />
          <Icon name="chevron-right" color="outline" />
        </Row>
      </Touchable>
      {event.status !== 'cancelled' && <CapacityBar event={event} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ palette, radii, sizes, spacing }) => ({
  button: { justifyContent: 'center', minHeight: sizes.listRow, marginVertical: -spacing.sm },
  avatar: {
    marginLeft: -spacing.sm,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: palette.surface,
  },
}));
