import type { ComponentProps, ReactElement } from 'react';
import { Page, Skeleton, SkeletonGroup, Stack, TopBar } from '../../components/common';
import { QueryFallback } from '../../components/data/QueryFallback';
import { useEvent } from '../../hooks/data/useEvent';
import { useServerConfig } from '../../hooks/data/useServerConfig';
import { useEventStats } from '../../hooks/data/useStudio';
import { useNow } from '../../hooks/useNow';
import { useCurrentUser } from '../../hooks/useSession';
import { sizes } from '../../theme';
import type { StackScreenProps } from '../../types/routes';
import { toCalendarDate } from '../../utils/calendarDates';
import { createDuplicateValues, createNewEventValues, toFormValues } from '../../utils/eventForm';
import { getDeviceTimeZone } from '../../utils/times';
import { EventForm } from './editor/EventForm';

interface EditorFallbackProps extends Pick<ComponentProps<typeof QueryFallback>, 'query'> {
  title: string;
}

function EditorFallback({ title, query }: EditorFallbackProps): ReactElement {
  const skeleton = (
    <SkeletonGroup count={5} gap="xl">
      <Stack gap="sm">
        <Skeleton width="30%" />
        <Skeleton height={sizes.field} radius="control" />
      </Stack>
    </SkeletonGroup>
  );
  return (
    <Page header={<TopBar title={title} leading="close" />}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Page>
  );
}

function NewEventEditor(): ReactElement {
  const values = createNewEventValues({
    today: toCalendarDate(useNow()),
    timezone: getDeviceTimeZone(),
    teacherStyles: useCurrentUser().teacher?.styles ?? [],
  });
  const isFreeOnly = useServerConfig().data?.paymentsEnabled === false;
  const initialValues = isFreeOnly ? { ...values, price: '0' } : values;
  return <EventForm title="New event" event={null} initialValues={initialValues} />;
}

function DuplicateEditor({ originalId }: { originalId: string }): ReactElement {
  const title = 'Duplicate event';
  const original = useEvent(originalId);
  const today = toCalendarDate(useNow());
  if (!original.data) return <EditorFallback title={title} query={original} />;
  return (
    <EventForm
      title={title}
      event={null}
      initialValues={createDuplicateValues(original.data, today)}
    />
  );
}

function SavedEventEditor({ eventId }: { eventId: string }): ReactElement {
  const title = 'Edit event';
  const event = useEvent(eventId);
  const series = useEventStats(eventId, 'following');
  // The form reads its values once, and saving a stale cached copy would undo a newer edit.
  if (!event.data || !event.isFetchedAfterMount)
    return <EditorFallback title={title} query={event} />;
  if (!series.data || !series.isFetchedAfterMount)
    return <EditorFallback title={title} query={series} />;
  return (
    <EventForm
      title={title}
      event={event.data}
      initialValues={toFormValues(event.data, series.data.lastStartLocal)}
    />
  );
}

export function EventEditorScreen({ route }: StackScreenProps<'EventEditor'>): ReactElement {
  const { eventId, duplicateOfId } = route.params ?? {};
  if (eventId) return <SavedEventEditor eventId={eventId} />;
  return duplicateOfId ? <DuplicateEditor originalId={duplicateOfId} /> : <NewEventEditor />;
}
