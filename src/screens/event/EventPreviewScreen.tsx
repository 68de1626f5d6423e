import type { ReactElement } from 'react';
import { Button, FactRow, Page, Row, TopBar } from '../../components/common';
import { QueryFallback } from '../../components/data/QueryFallback';
import { useEvent } from '../../hooks/data/useEvent';
import { useNow } from '../../hooks/useNow';
import type { StackScreenProps } from '../../types/routes';
import { getEventActionState } from '../../utils/eventActions';
import { hidePrivateLocation } from '../../utils/eventPreview';
import { CoverScrollView } from './parts/CoverScrollView';
import { EventContent } from './parts/EventContent';
import { EventSkeleton } from './parts/EventSkeleton';
import { PriceLabel } from './parts/PriceLabel';

/** Differs from every teacher's id. */
const ANONYMOUS_USER_ID = '';

/** Shows the teacher their own event as a student sees it before booking. */
export function EventPreviewScreen({
  navigation,
  route,
}: StackScreenProps<'EventPreview'>): ReactElement {
  const query = useEvent(route.params.eventId);
  const now = useNow();
  if (!query.data) {
    return (
      <Page scroll={false} header={<TopBar title="Preview" />}>
        <QueryFallback query={query} skeleton={<EventSkeleton />} />
      </Page>
    );
  }

  const event = hidePrivateLocation(query.data);
  const partProps = { event, now, state: getEventActionState(event, ANONYMOUS_USER_ID, now) };
  const footer = (
    <>
      <FactRow icon="eye-outline" text="Students see this before they book." />
      <Row gap="xl">
        <PriceLabel {...partProps} />
        <Button label="Close preview" variant="secondary" fill onPress={navigation.goBack} />
      </Row>
    </>
  );
  return (
    <Page scroll={false} footer={footer}>
      <CoverScrollView event={event} onRefresh={query.refetch}>
        <EventContent {...partProps} />
      </CoverScrollView>
    </Page>
  );
}
