import type { PayoutAccount } from '@unfurl/contract';
import type { ReactElement } from 'react';
import {
  Card,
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
      <OnboardingButton label={actionLabel} variant="secondary" />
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
