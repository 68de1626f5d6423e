import type { PayoutAccount } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Card, SelectField } from '../../../components/common';
import { IconList } from '../../../components/forms/IconList';
import { PayoutIntro } from './PayoutIntro';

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
  return (
    <>
      <PayoutIntro account={account} />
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
