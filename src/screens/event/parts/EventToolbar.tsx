import type { YogaEvent } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { IconButton, Row, Stack, Text } from '../../../components/common';
import { SafetyMenu } from '../../../components/safety/SafetyMenu';
import { ShareButton } from '../../../components/sharing/ShareButton';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { createThemedStyles, sizes, spacing } from '../../../theme';

export const TOOLBAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

interface EventToolbarProps {
  event: YogaEvent;
  isOverCover: boolean;
}

export function EventToolbar({ event, isOverCover }: EventToolbarProps): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const variant = isOverCover ? 'raised' : 'plain';

  return (
    <Row style={[styles.toolbar, !isOverCover && styles.opaque]}>
      <IconButton icon="arrow-left" label="Back" variant={variant} onPress={navigation.goBack} />
      <Stack fill aria-hidden>
        {!isOverCover && (
          <Text variant="bodyStrong" numberOfLines={1}>
            {event.title}
          </Text>
        )}
      </Stack>
      {event.publishedAt !== null && (
        <ShareButton collection="events" id={event.id} title={event.title} variant={variant} />
      )}
      {event.teacher && (
        <SafetyMenu
          person={event.teacher}
          reportTarget={{ targetType: 'event', targetId: event.id }}
          variant={variant}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ palette }) => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    height: TOOLBAR_HEIGHT,
    paddingHorizontal: spacing.md,
  },
  opaque: {
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
    backgroundColor: palette.canvas,
  },
}));
