import {
  formatMoney,
  formatRegistrationName,
  formatRegistrationStatus,
  type Registration,
} from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Icon, Text, Touchable } from '../../../components/common';
import { RefundActions } from '../../../components/payments/RefundActions';
import { RefundNotice } from '../../../components/payments/RefundNotice';
import { PersonRow } from '../../../components/teachers/PersonRow';
import type { ColorName } from '../../../theme';

interface RegistrationRowProps {
  registration: Registration;
  disabled: boolean;
  onToggle: (registration: Registration) => void;
}

function getStatusColor({ status, checkedIn }: Registration): ColorName {
  if (checkedIn) return 'brand';
  return status === 'pending_payment' ? 'caution' : 'inkMuted';
}

function RegistrationStatus({ registration }: { registration: Registration }): ReactElement {
  const { checkedIn, amountMinor, currency } = registration;
  return (
    <Text variant="detail" color="inkMuted">
      <Text variant="detailMedium" color={getStatusColor(registration)}>
        {checkedIn ? 'Checked in' : formatRegistrationStatus(registration)}
      </Text>
      {amountMinor > 0 && ` · ${formatMoney(amountMinor, currency)}`}
    </Text>
  );
}

/** The whole row of a confirmed booking is its check-in box. */
export function RegistrationRow({
  registration,
  disabled,
  onToggle,
}: RegistrationRowProps): ReactElement {
  const { status, checkedIn, refund, student } = registration;
  const name = formatRegistrationName(registration);
  const person = {
    name,
    photoUrl: student?.photoUrl,
    subtitle: <RegistrationStatus registration={registration} />,
  };
  const checkMark = (
    <Icon
      name={checkedIn ? 'check-circle' : 'circle-outline'}
      size="tile"
      color={checkedIn ? 'brand' : 'outline'}
    />
  );
  return (
    <>
      {status === 'confirmed' ? (
        <Touchable
          feedback="row"
          role="checkbox"
          aria-label={`Check in ${name}`}
          aria-checked={checkedIn}
          disabled={disabled}
          onPress={() => onToggle(registration)}
        >
          <PersonRow {...person} trailing={checkMark} />
        </Touchable>
      ) : (
        <PersonRow {...person} />
      )}
      {refund && refund.status !== 'succeeded' && (
        <>
          <RefundNotice refund={refund} viewer="teacher" />
          <RefundActions key={refund.id} refund={refund} studentName={name} />
        </>
      )}
    </>
  );
}
