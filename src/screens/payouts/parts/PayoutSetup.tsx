import type { PayoutAccount } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Card, IconDisc, SelectField, Stack, Text } from '../../../components/common';
import { IconList } from '../../../components/forms/IconList';
import { getPayoutWording } from '../../../components/payments/payoutWording';

const BENEFITS = [
  'Students pay by card, straight into your own account.',
  'Unfurl takes no fee. The payment service charges its own, and keeps it when you refund.',
  'Cancellations are refunded for you.',
];

interface PayoutSetupProps {
  account: PayoutAccount;
  country: string;
  onCountryChange: (country: string) => void;
}

export function PayoutSetup({ account, country, onCountryChange }: PayoutSetupProps): ReactElement {
  const { icon, title, message } = getPayoutWording(account);
  return (
    <>
      <Stack gap="sm" align="center">
        <IconDisc icon={icon} />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text variant="detail" color="inkMuted" align="center">
          {message}
        </Text>
      </Stack>
      <Card>
        <IconList items={BENEFITS} icon="check" color="brand" />
      </Card>
      <SelectField
        label="Country"
        icon="earth"
        hint="Where you run your business. It can’t change once you’ve sent your details."
        options={account.countries.map(({ code, name }) => ({ value: code, label: name }))}
        value={country}
        onChange={onCountryChange}
      />
    </>
  );
}
