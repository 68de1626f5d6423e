import type { PayoutAccount } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { IconDisc, Stack, Text } from '../../../components/common';
import { getPayoutWording } from '../../../components/payments/payoutWording';

export function PayoutIntro({ account }: { account: PayoutAccount }): ReactElement {
  const { icon, tone, title, message, isActionRequired } = getPayoutWording(account);
  return (
    <Stack gap="sm" align="center">
      <IconDisc icon={icon} tone={isActionRequired ? 'brand' : tone} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text variant="detail" color="inkMuted" align="center">
        {message}
      </Text>
    </Stack>
  );
}
