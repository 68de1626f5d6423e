import type { ReactElement } from 'react';
import { Card, IconDisc, Stack, Text } from '../../../components/common';
import { IconList } from '../../../components/forms/IconList';
import { useSavedTeacherProfile } from '../../../hooks/data/useAccount';
import { useCurrentUser } from '../../../hooks/useSession';

const REMOVED_ITEMS = [
  'Your name, e-mail address and photos',
  'The teachers you follow, and your settings',
  'Your places in upcoming free events',
];

const REMOVED_TEACHER_ITEMS = [
  'Your teacher profile, followers and messages',
  'Your drafts, and events that nobody has booked',
];

const RETAINED_ITEMS = ['Past bookings and payments, without your name'];

const RETAINED_TEACHER_ITEMS = [
  'Events you taught, in your students’ history, under a plain title',
  'Your payout account, which you close with the payment service',
];

export function DeletionSummary(): ReactElement {
  const { email, isTeacher } = useCurrentUser();
  const savedProfile = useSavedTeacherProfile().data;
  const hasTeacherProfile = isTeacher || Boolean(savedProfile);
  return (
    <Stack gap="lg">
      <Stack gap="sm" align="center">
        <IconDisc icon="trash-can-outline" tone="danger" />
        <Text role="heading" variant="price" align="center">
          This can’t be undone
        </Text>
        <Text variant="detail" color="inkMuted" align="center">
          You’re signed in as {email}.
        </Text>
      </Stack>
      <Card>
        <Text role="heading" variant="bodyStrong">
          What we remove
        </Text>
        <IconList
          icon="close"
          color="danger"
          items={hasTeacherProfile ? [...REMOVED_ITEMS, ...REMOVED_TEACHER_ITEMS] : REMOVED_ITEMS}
        />
      </Card>
      <Card>
        <Text role="heading" variant="bodyStrong">
          What stays
        </Text>
        <IconList
          icon="check"
          color="brand"
          items={
            hasTeacherProfile ? [...RETAINED_ITEMS, ...RETAINED_TEACHER_ITEMS] : RETAINED_ITEMS
          }
        />
      </Card>
    </Stack>
  );
}
