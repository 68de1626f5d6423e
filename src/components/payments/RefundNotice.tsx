import { formatMoney, type Refund, type RefundStatus } from '@unfurl/contract';
import type { ReactElement } from 'react';
import type { IconName, Tone } from '../../theme';
import { Banner } from '../common';

type RefundViewer = 'student' | 'teacher';

interface RefundNoticeProps {
  refund: Refund;
  viewer: RefundViewer;
}

interface RefundWording extends Record<RefundViewer, string> {
  tone: Tone;
  icon: IconName;
  formatTitle: (amount: string) => string;
}

const WORDING_BY_STATUS: Record<RefundStatus, RefundWording> = {
  pending: {
    tone: 'notice',
    icon: 'cash-refund',
    formatTitle: amount => `${amount} refund on its way`,
    student: 'It goes back to the card you paid with. There is nothing you need to do.',
    teacher: 'It goes back to their card. There is nothing you need to do.',
  },
  delayed: {
    tone: 'caution',
    icon: 'clock-alert-outline',
    formatTitle: amount => `${amount} refund delayed`,
    student: 'It is taking longer than usual. We keep trying, and your teacher knows.',
    teacher: 'We keep trying. Check that your payout balance covers it.',
  },
  failed: {
    tone: 'danger',
    icon: 'alert-circle-outline',
    formatTitle: amount => `${amount} refund failed`,
    student: 'You are still owed it. Your teacher can send it again or repay you another way.',
    teacher: 'They are still owed it. Send it again, or repay them another way.',
  },
  succeeded: {
    tone: 'brand',
    icon: 'cash-check',
    formatTitle: amount => `${amount} refunded`,
    student: 'It can take 5 to 10 working days to show on your card.',
    teacher: 'It has gone back to their card.',
  },
  repaid: {
    tone: 'brand',
    icon: 'hand-coin-outline',
    formatTitle: amount => `${amount} repaid`,
    student: 'It is recorded as repaid to you another way.',
    teacher: 'It is recorded as repaid to them another way.',
  },
  waived: {
    tone: 'neutral',
    icon: 'cash-remove',
    formatTitle: amount => `${amount} refund closed`,
    student: 'You chose to stop waiting for it.',
    teacher: 'They chose to stop waiting for it.',
  },
  disputed: {
    tone: 'caution',
    icon: 'bank-outline',
    formatTitle: amount => `${amount} payment disputed`,
    student: 'Your bank decides what is returned, so we don’t refund it as well.',
    teacher: 'Their bank decides what is returned, so we don’t refund it as well.',
  },
};

export function RefundNotice({ refund, viewer }: RefundNoticeProps): ReactElement {
  const wording = WORDING_BY_STATUS[refund.status];
  return (
    <Banner
      tone={wording.tone}
      icon={wording.icon}
      title={wording.formatTitle(formatMoney(refund.amountMinor, refund.currency))}
      message={wording[viewer]}
    />
  );
}
