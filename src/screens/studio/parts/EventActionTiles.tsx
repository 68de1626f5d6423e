import type { YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconDisc, Row, Text } from '../../../components/common';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { spacing, type IconName } from '../../../theme';
import { isEventEditable } from '../../../utils/eventEdits';

interface ActionTileProps {
  icon: IconName;
  label: string;
  'aria-label'?: string;
  onPress: () => void;
}

function ActionTile({ icon, label, ...cardProps }: ActionTileProps): ReactElement {
  return (
    <Card {...cardProps} padding="md" gap="xs" style={styles.tile}>
      <IconDisc icon={icon} size={40} />
      <Text variant="detailMedium" numberOfLines={1}>
        {label}
      </Text>
    </Card>
  );
}

export function EventActionTiles({
  event,
  now,
}: {
  event: YogaEvent;
  now: Date;
}): ReactElement | null {
  const navigation = useStackNavigation();
  const eventId = event.id;
  const isEditable = isEventEditable(event, now);
  const hasAttendees = event.bookedCount > 0;
  if (!isEditable && !hasAttendees) return null;

  return (
    <Row align="stretch">
      {hasAttendees && (
        <ActionTile
          icon="message-text-outline"
          label="Message"
          aria-label="Message attendees"
          onPress={() => navigation.navigate('Composer', { eventId })}
        />
      )}
      <ActionTile
        icon="eye-outline"
        label="Preview"
        aria-label="Preview as a student"
        onPress={() => navigation.navigate('EventPreview', { eventId })}
      />
      {isEditable && (
        <ActionTile
          icon="content-copy"
          label="Duplicate"
          onPress={() => navigation.navigate('EventEditor', { duplicateOfId: eventId })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.none },
});
