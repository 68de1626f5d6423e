import type { PayoutAccount } from '@unfurl/contract';
import type { ReactElement } from 'react';
import {
  Card,
  EmptyView,
  IconDisc,
  Row,
  Skeleton,
  SkeletonGroup,
  Stack,
  Text,
} from '../../../components/common';
import { getPayoutWording } from '../../../components/payments/payoutWording';
import { OnboardingButton } from './OnboardingButton';

export function PayoutStatusCard({ account }: { account: PayoutAccount }): ReactElement {
  const { icon, tone, title, message, actionLabel } = getPayoutWording(account);
  const button = <OnboardingButton label={actionLabel} variant="secondary" />;
  if (account.status !== 'active') {
    return (
      <EmptyView icon={icon} tone={tone} title={title} message={message}>
        {button}
      </EmptyView>
    );
  }
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconDisc icon={icon} tone={tone} size={48} />
        <Stack fill gap="xxs">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="detail" color="inkMuted">
            {message}
          </Text>
        </Stack>
      </Row>
      {button}
    </Card>
  );
}

export function PayoutCardSkeleton({ count }: { count: number }): ReactElement {
  return (
    <SkeletonGroup count={count}>
      <Card>
        <Skeleton width="55%" height={20} />
        <Skeleton width="85%" />
        <Skeleton width="40%" />
      </Card>
    </SkeletonGroup>
  );
}
