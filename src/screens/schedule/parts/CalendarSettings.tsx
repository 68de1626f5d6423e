import { useState, type ReactElement } from 'react';
import { Button, Section, Skeleton, SkeletonGroup } from '../../../components/common';
import { QueryView, showErrorToast } from '../../../components/data';
import {
  useCalendarSubscription,
  useChangeCalendarSubscription,
  type SubscriptionChange,
} from '../../../hooks/data/useCalendarSubscription';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { sizes } from '../../../theme';
import { SubscriptionActions } from './SubscriptionActions';
import { SubscriptionDialog } from './SubscriptionDialog';

export function CalendarSettings(): ReactElement {
  const query = useCalendarSubscription();
  const creation = useChangeCalendarSubscription();
  const isOffline = useIsOffline();
  const [openDialog, setOpenDialog] = useState<SubscriptionChange | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <Section
      title="Your calendar"
      subtitle="Show your whole schedule in your calendar app. It picks up bookings, changes and cancellations by itself, which can take up to a day."
    >
      <QueryView
        query={query}
        skeleton={
          <SkeletonGroup>
            <Skeleton height={sizes.button} radius="control" />
          </SkeletonGroup>
        }
      >
        {({ url }) =>
          url ? (
            <SubscriptionActions url={url} onRequestChange={setOpenDialog} />
          ) : (
            <Button
              label="Create my calendar link"
              icon="calendar-sync-outline"
              busy={creation.isPending}
              disabled={isOffline}
              onPress={() => creation.mutate('issue', { onError: showErrorToast })}
            />
          )
        }
      </QueryView>
      <SubscriptionDialog change="issue" visible={openDialog === 'issue'} onClose={closeDialog} />
      <SubscriptionDialog change="revoke" visible={openDialog === 'revoke'} onClose={closeDialog} />
    </Section>
  );
}
