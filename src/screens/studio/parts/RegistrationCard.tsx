import {
  formatMoney,
  formatRegistrationName,
  formatRegistrationStatus,
  type Registration,
} from '@unfurl/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, StatusPill, Text, Touchable } from '../../../components/common';
import { RefundActions } from '../../../components/payments/RefundActions';
import { RefundNotice } from '../../../components/payments/RefundNotice';
import { PersonRow } from '../../../components/teachers/PersonRow';
import { spacing, type Tone } from '../../../theme';

const STATUS_TONES: Record<Registration['status'], Tone> = {
  confirmed: 'brand',
  pending_payment: 'caution',
  cancelled: 'neutral',
  refunded: 'neutral',
  failed: 'neutral',
};

interface RegistrationCardProps {
  registration: Registration;
  disabled: boolean;
  onToggle: (registration: Registration) => void;
}

function RegistrationStatus({ registration }: { registration: Registration }): ReactElement {
  const { status, checkedIn, amountMinor, currency } = registration;
  return (
    <Row wrap style={styles.status}>
      <StatusPill
        label={checkedIn ? 'Checked in' : formatRegistrationStatus(registration)}
        tone={STATUS_TONES[status]}
        solid={checkedIn}
      />
      {amountMinor > 0 && (
        <Text variant="detail" color="inkMuted">
          {formatMoney(amountMinor, currency)}
        </Text>
      )}
    </Row>
  );
}

/** The whole row of a confirmed booking is its check-in box. */
export function RegistrationCard({
  registration,
  disabled,
  onToggle,
}: RegistrationCardProps): ReactElement {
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
    <Card padding="md">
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
    </Card>
  );
}

const styles = StyleSheet.create({ status: { marginTop: spacing.xxs } });
